import { ovenLabel } from './labels';

test.each([
  ['نخبزها في الفُرن', [], ['oven']],
  ['نخبزها على 220 درجة', ['فرن'], ['oven']],
  ['نقلي الخبز الفرنسي', [], []],
])('«%s» with %j has the labels %j', (text, equipment, labels) =>
  expect(ovenLabel([{ text }], equipment)).toEqual(labels),
);
