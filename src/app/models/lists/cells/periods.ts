/** "start..finish; start..finish" as pairs. A lone date is a finish, and a third one a stop. */
export function splitReadings(text: string): string[][] {
  return text
    .split(';')
    .filter((period) => period.trim())
    .map((period) => period.split(/\.\.|\|/).map((part) => part.trim()))
    .map((parts) => (parts.length > 1 ? parts.slice(0, 3) : ['', ...parts]));
}
