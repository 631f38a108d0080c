/** Words filed by their first and their last letter. A prefix keeps the first, and a single typo cannot change both. */
export interface Vocabulary {
  byFirst: Map<string, string[]>;
  byLast: Map<string, string[]>;
}

export function file<Item>(shelves: Map<string, Item[]>, key: string, item: Item): void {
  const shelf = shelves.get(key);
  if (!shelf) shelves.set(key, [item]);
  else if (shelf[shelf.length - 1] !== item) shelf.push(item);
}

export function vocabularyOf(words: Iterable<string>): Vocabulary {
  const vocabulary: Vocabulary = { byFirst: new Map(), byLast: new Map() };
  for (const word of words) {
    file(vocabulary.byFirst, word.charAt(0), word);
    file(vocabulary.byLast, word.slice(-1), word);
  }
  return vocabulary;
}

export function startingWith({ byFirst }: Vocabulary, prefix: string): string[] {
  return (byFirst.get(prefix.charAt(0)) ?? []).filter((word) => word.startsWith(prefix));
}

/** Whether one letter added, dropped, changed or swapped with its neighbour turns one word into the other. */
function oneTypoApart(a: string, b: string): boolean {
  if (a === b) return false;
  let at = 0;
  while (a[at] === b[at]) at++;
  if (a.length !== b.length)
    return a.length > b.length ? a.slice(at + 1) === b.slice(at) : a.slice(at) === b.slice(at + 1);
  return (
    a.slice(at + 1) === b.slice(at + 1) ||
    (a[at] === b[at + 1] && a[at + 1] === b[at] && a.slice(at + 2) === b.slice(at + 2))
  );
}

export function oneTypoFrom({ byFirst, byLast }: Vocabulary, typed: string): string[] {
  const { length } = typed;
  const candidates = (byFirst.get(typed.charAt(0)) ?? []).concat(byLast.get(typed.slice(-1)) ?? []);
  return candidates.filter(
    (word) => word.length <= length + 1 && word.length >= length - 1 && oneTypoApart(word, typed),
  );
}
