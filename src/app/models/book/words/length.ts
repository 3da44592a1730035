import { parseWholeNumber } from '../book-schema';

const ON_A_CLOCK = /^(?<hours>\d+):(?<minutes>[0-5]\d)(?::(?<seconds>[0-5]\d))?$/;
const HOURS = /(?<hours>\d+(?:[.,]\d{1,2})?) ?(?:h|hrs?|hours?|std?|stunden?|heures?|horas?)\.?/;
const JOINT = /,? ?(?:(?:and|und|et|y) )?/;
const MINUTES = /(?<minutes>\d+) ?(?:m|mn|mins?|minut(?:es?|en|os?))?\.?/;
const IN_WORDS = new RegExp(`^(?:${HOURS.source}${JOINT.source})?(?:${MINUTES.source})?$`);

/** Reads "9:05", "9 h 5 min" or "545" as minutes. Null if nothing is typed, NaN if it is no length. */
export function parseLength(typed: string): number | null {
  const bareMinutes = parseWholeNumber(typed);
  if (!Number.isNaN(bareMinutes)) return bareMinutes;
  const text = typed.normalize('NFKC').replace(/\s+/g, ' ').trim().toLowerCase();
  const parts = (ON_A_CLOCK.exec(text) ?? IN_WORDS.exec(text))?.groups;
  if (!parts) return NaN;
  const { hours = '0', minutes = '0', seconds = '0' } = parts;
  return Math.round(Number(hours.replace(',', '.')) * 60 + Number(minutes) + Number(seconds) / 60);
}

/** As on a clock, "9:05", which reads alike in every language. */
export function lengthText(minutes: number): string {
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
}
