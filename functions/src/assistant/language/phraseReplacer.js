/**
 * From `[phrase, replacement words]` pairs, a function that replaces each of those phrases in a
 * list of words, taking the longest first.
 */
export function phraseReplacer(pairs) {
  const byFirstWord = new Map();
  for (const [phrase, replacement] of new Map(pairs)) {
    const run = phrase.split(' ');
    const rivals = [...(byFirstWord.get(run[0]) ?? []), { run, replacement }];
    byFirstWord.set(
      run[0],
      rivals.sort((a, b) => b.run.length - a.run.length),
    );
  }

  return (words) => {
    const replaced = [];
    for (let at = 0; at < words.length;) {
      const found = byFirstWord
        .get(words[at])
        ?.find(({ run }) => run.every((word, step) => word === words[at + step]));
      replaced.push(...(found?.replacement ?? [words[at]]));
      at += found?.run.length ?? 1;
    }
    return replaced;
  };
}
