import fc from 'fast-check';

import { FOODS } from '../foods/dictionary';
import { namesOf } from '../foods/phrases';
import type { Allergen } from '../recipe/vocabulary';
import { keysOf } from '../text/tokens';
import { readLine } from './read-line';
import { analyseAsSpelt } from './spelling';

const LETTERS = [...'ابتثجحخدذرزسشصضطظعغفقكلمنهوي'];
const NAMES = FOODS.flatMap((food) => namesOf(food).map((name) => ({ food, words: keysOf(name) }))).filter(
  ({ words }) => words.every((word) => /^[ء-ي]+$/.test(word)),
);

/** The word with one letter changed, added, dropped or swapped with the next. */
function slipsOf(word: string): fc.Arbitrary<string> {
  return fc.tuple(fc.nat(word.length - 1), fc.constantFrom(...LETTERS)).chain(([at, letter]) => {
    const [head, own, tail] = [word.slice(0, at), word.charAt(at), word.slice(at + 1)];
    return fc.constantFrom(
      head + letter + tail,
      head + own + letter + tail,
      head + tail,
      head + tail.charAt(0) + own + tail.slice(1),
    );
  });
}

function isUnknown(word: string): boolean {
  return analyseAsSpelt(word).spans[0]?.role === 'unknown';
}

function tagsOf(line: string): Allergen[] {
  return readLine(line).flatMap(({ allergenTags }) => allergenTags);
}

describe('a guessed spelling', () => {
  test('takes away no allergen that the words spelt right give', () => {
    const misspelt = fc
      .constantFrom(...NAMES.filter(({ words }) => words.length > 1))
      .chain(({ words }) =>
        fc.nat(words.length - 1).chain((at) => slipsOf(words[at] ?? '').map((slip) => ({ words, at, slip }))),
      );
    fc.assert(
      fc.property(misspelt, ({ words, at, slip }) => {
        const withWord = (word: string): string => words.map((own, index) => (index === at ? word : own)).join(' ');
        const { spans } = analyseAsSpelt(withWord(slip));
        fc.pre(spans.some(({ from, role }) => from === at && role === 'unknown'));
        const spelt = spans.flatMap(({ food }) => food?.allergens ?? []);
        // Beside a word that is near nothing, the other words still say what is absent or only a purpose.
        const certain = tagsOf(withWord('خنفشار')).filter((tag) => spelt.includes(tag));
        expect(tagsOf(withWord(slip))).toEqual(expect.arrayContaining(certain));
      }),
      { seed: 1, numRuns: 4000 },
    );
  });

  test('leaves a slip for an allergen either tagged or not checked', () => {
    const misspelt = fc
      .constantFrom(...NAMES.filter(({ food, words }) => food.allergens && words.length === 1))
      .chain(({ food, words }) => slipsOf(words[0] ?? '').map((slip) => ({ food, slip })));
    fc.assert(
      fc.property(misspelt, fc.constantFrom('', 'كوب ', 'ملح مع ', 'طماطم '), ({ food, slip }, lead) => {
        fc.pre(isUnknown(slip) && !slip.startsWith('لل'));
        if (readLine(lead + slip).some(({ recognised }) => !recognised)) return;
        expect(tagsOf(lead + slip)).toEqual(expect.arrayContaining(food.allergens ?? []));
      }),
      { seed: 1, numRuns: 4000 },
    );
  });
});

test.each([
  ['يبريل', 'gluten'],
  ['ظحينة', 'sesame'],
])('%s, only loosely like a food with %s, warns of it and stays not checked', (word, allergen) => {
  expect(readLine(word)).toMatchObject([{ allergenTags: expect.arrayContaining([allergen]), recognised: false }]);
});
