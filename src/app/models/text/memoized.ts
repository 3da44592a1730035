/** Works each answer out once. It keeps them all, so it is for texts that come again and again. */
export function memoized<T>(answer: (text: string) => T): (text: string) => T {
  const answers = new Map<string, T>();
  return (text) => {
    let known = answers.get(text);
    if (known === undefined) answers.set(text, (known = answer(text)));
    return known;
  };
}
