import { readingsOf, stemOf } from '../text/stems';
import { splitWords, type Word } from '../text/words';
import { FOODS, type Food } from './dictionary';

/** A node in the tree of names, one stem a level. */
export interface PhraseNode {
  food?: Food;
  next?: Map<string, PhraseNode>;
}

export interface PhraseMatch {
  food: Food;
  /** In words. */
  length: number;
  /** Of the first word. */
  stem: string;
}

let root: PhraseNode | undefined;

export function namesOf(food: Food): string[] {
  return [food.name, ...(food.names ?? []), ...(food.count ?? [])];
}

export function stemsOf(name: string): string[] {
  return splitWords(name).map((word) => stemOf(word.key));
}

/** Built at first use, so that starting the app does not pay for it. */
export function phraseTree(): PhraseNode {
  if (root) return root;
  root = {};
  for (const food of FOODS) {
    for (const name of namesOf(food)) {
      let node = root;
      for (const stem of stemsOf(name)) {
        node.next ??= new Map();
        const child = node.next.get(stem) ?? {};
        node.next.set(stem, child);
        node = child;
      }
      node.food ??= food;
    }
  }
  return root;
}

/** The longest name that starts at a word, exactly as the dictionary spells it. */
export function phraseAt(words: readonly Word[], from: number): PhraseMatch | undefined {
  let best: PhraseMatch | undefined;
  for (const { stem } of readingsOf(words[from]?.key ?? '')) {
    let node = phraseTree().next?.get(stem);
    for (let length = 1; node; length++) {
      if (node.food && length > (best?.length ?? 0)) best = { food: node.food, length, stem };
      const word = words[from + length];
      node = word?.joined ? node.next?.get(stemOf(word.key)) : undefined;
    }
  }
  return best;
}
