/** Works each answer out once, for texts that come again and again. Past `most` it starts afresh. */
export function memoized<T>(answer: (text: string) => T, most = Infinity): (text: string) => T {
  const answers = new Map<string, T>();
  return (text) => {
    let known = answers.get(text);
    if (known !== undefined) return known;
    if (answers.size >= most) answers.clear();
    answers.set(text, (known = answer(text)));
    return known;
  };
}
