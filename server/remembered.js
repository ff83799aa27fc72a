/** Remembers a pure function's answers by their text, and starts afresh once it holds `most`. */
export function remembered(compute, most = 50_000) {
  const answers = new Map();
  return (text) => {
    if (!answers.has(text)) {
      if (answers.size === most) answers.clear();
      answers.set(text, compute(text));
    }
    return answers.get(text);
  };
}
