import fc from 'fast-check';

import type { Summary } from '../recipe/schema';
import { DISHES } from '../testing/dishes';
import { packSnapshot, unpackSnapshot } from './packed';

const summary = (fields: Partial<Summary>) => ({ ...DISHES[0]!, ...fields });
const snapshotOf = (summaries: Summary[]) => ({
  catalogId: 'one',
  asOf: '2027-01-01T00:00:00.000Z',
  summaries,
});
/** As a phone's file holds it. */
const throughFile = (text: string) => Buffer.from(text).toString();

test.each([
  'https://food.example/media/card/kabsa.1a2b3.webp',
  'https://kabsa.example/kabsa/kabsa.webp',
  'https://food.example/other.webp',
  'kabsa',
  null,
])('the picture %s comes back', (thumbUrl) => {
  const snapshot = snapshotOf([summary({ id: 'kabsa', thumbUrl })]);
  expect(unpackSnapshot(packSnapshot(snapshot))).toEqual(snapshot);
});

test('any summaries come back as they were', () => {
  const text = fc.string({ unit: 'binary' });
  const texts = fc.array(text, { maxLength: 4 });
  const fields = fc.record({
    title: text,
    aliases: texts,
    allergens: texts,
    dependsOnBrand: texts,
    labels: texts,
    foodIds: texts,
    totalMinutes: fc.nat(),
    imageColor: fc.option(text),
  });
  const property = fc.property(fc.array(fields), (dishes) => {
    const snapshot = snapshotOf(dishes.map((dish, at) => summary({ id: `dish-${at}`, ...dish })));
    expect(unpackSnapshot(throughFile(packSnapshot(snapshot)))).toEqual(snapshot);
  });
  fc.assert(property, { seed: 8, numRuns: 200 });
});

test('so do more values and longer texts than one character can count', () => {
  const foodIds = Array.from({ length: 70_000 }, (_, at) => `food-${at}`);
  const snapshot = snapshotOf([
    summary({ id: 'a', title: 'ك'.repeat(0x4000), foodIds }),
    summary({ id: 'b', allergens: ['nuts'] }),
  ]);
  expect(unpackSnapshot(throughFile(packSnapshot(snapshot)))).toEqual(snapshot);
});

test('no character changed or lost alters a dish’s allergens unnoticed', () => {
  const allergens = [['nuts'], [], ['gluten', 'eggs'], ['nuts']];
  const packed = packSnapshot(snapshotOf(allergens.map((tags, at) => summary({ id: `dish-${at}`, allergens: tags }))));
  const read = (text: string) => {
    try {
      return unpackSnapshot(text).summaries.map((dish) => dish.allergens);
    } catch {
      return 'refused';
    }
  };
  for (let at = 0; at < packed.length; at++)
    for (const other of ['', ...[-1, 1].map((step) => String.fromCharCode(packed.charCodeAt(at) + step))])
      expect([allergens, 'refused']).toContainEqual(read(packed.slice(0, at) + other + packed.slice(at + 1)));
});

test('a file of another shape is refused', () => {
  const file = JSON.parse(packSnapshot(snapshotOf([summary({})])));
  expect(() => unpackSnapshot(JSON.stringify({ ...file, shape: file.shape + 1 }))).toThrow();
});
