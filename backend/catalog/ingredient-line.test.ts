import fc from 'fast-check';

import { FOODS } from '@core/foods/dictionary';

import { parseIngredientLine } from './ingredient-line';

const measures = fc.record({
  food: fc.constantFrom(...FOODS),
  amount: fc.integer({ min: 1, max: 8000 }).map((quarters) => quarters / 4),
  unit: fc.constantFrom('g', 'kg', 'ml', 'l', 'tsp', 'tbsp', 'cup', 'piece'),
});

test('a line reads back as it was written, wherever its note stands', () => {
  const notes = fc.constantFrom('مفروم', 'دافئ، أو بارد', 'soft or optional');
  const lines = fc.tuple(fc.array(measures, { minLength: 1, maxLength: 3 }), fc.boolean(), notes, fc.nat());
  const property = fc.property(lines, fc.constantFrom('', ' ', '  '), ([[main, ...swaps], optional, note, at], gap) => {
    const written = ({ food, amount, unit }: typeof main) => `${food.id} ${amount} ${unit}`;
    const parts = [written(main), optional ? ' optional' : '', ...swaps.map((swap) => ` or ${written(swap)}`)];
    parts[at % parts.length] += `${gap}(${gap}${note})`;
    expect(parseIngredientLine(parts.join(''))).toEqual({ ...main, optional, swaps, note });
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('any line is refused, or keeps every food that it names, in amounts that can be measured', () => {
  const foods = ['salt', 'tahini', 'egg'];
  const figures = ['2', '1/2', '0', '1/0', '-1', '1e3', '٢', '9'.repeat(400)];
  const words = fc.oneof(
    { arbitrary: fc.constantFrom(...foods, ...figures, 'g', 'pinch', 'to_taste', 'or', 'or egg', 'optional', '(مر)', '(', ')'), weight: 9 },
    fc.string({ unit: 'binary', maxLength: 3 }),
  );
  let read = 0;
  const property = fc.property(fc.constantFrom(...foods), fc.array(words, { maxLength: 4 }), (first, rest) => {
    const text = [first, ...rest].join(' ');
    const line = parseIngredientLine(text);
    if ('error' in line) return;
    read += 1;
    const found = [line, ...line.swaps];
    const named = text.replace(/\(.*\)/s, '').split(' ').filter((word) => foods.includes(word));
    expect(found.map(({ food }) => food.id)).toEqual(named);
    for (const { amount, unit } of found) {
      expect(['pinch', 'to_taste'].includes(unit) ? amount === null : amount! > 0 && amount! < Infinity).toBe(true);
    }
  });
  fc.assert(property, { seed: 2, numRuns: 3000 });
  expect(read).toBeGreaterThan(0);
});
