import fc from 'fast-check';

import storeV1 from '@/testing/fixtures/store-v1.json';

import { decodeRow, encodeRow, rowAddress, rowKey } from './rows';
import { COLLECTIONS, FORMAT_VERSION, NewerFormatError, RECORD_SCHEMAS } from './saved';

const rows = fc.constantFrom(
  ...Object.entries(storeV1.rows).map(([key, row]) => ({ name: rowAddress(key)!.name, text: JSON.stringify(row) })),
);

test('a key names the row that it was made for, and no other key names one', () => {
  const ids = fc.oneof(fc.string({ minLength: 1 }), fc.string({ unit: 'grapheme', minLength: 1 }));
  const property = fc.property(fc.constantFrom(...COLLECTIONS), ids, (name, id) => {
    const key = rowKey({ name, id });
    expect(rowAddress(key)).toEqual({ name, id });
    for (const other of [`aside/${key}`, key.replace(name, 'constructor'), rowKey({ name, id: '' })])
      expect(rowAddress(other)).toBeUndefined();
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('any text is read back as it was saved, half an emoji included', () => {
  const texts = fc.string({
    unit: fc.oneof(
      fc.nat(0xffff).map((code) => String.fromCharCode(code)),
      fc.constantFrom(...'"\\\0\ud83c'),
    ),
  });
  const property = fc.property(texts, (text) => {
    // Storage keeps UTF-8.
    expect(decodeRow('pasted', Buffer.from(encodeRow(text)).toString())).toBe(text);
  });
  fc.assert(property, { seed: 2, numRuns: 500 });
});

test('a row that is cut off is damaged, and one from a later release is told apart whatever it holds', () => {
  const property = fc.property(rows, fc.nat(), fc.nat(99), fc.jsonValue(), ({ name, text }, end, later, data) => {
    expect(() => decodeRow(name, text.slice(0, end % text.length))).toThrow(SyntaxError);
    const newer = JSON.stringify({ version: FORMAT_VERSION + 1 + later, data });
    expect(() => decodeRow(name, newer)).toThrow(NewerFormatError);
  });
  fc.assert(property, { seed: 3, numRuns: 300 });
});

test('with any one value replaced, a row is refused, or gives a sound record that can be saved again', () => {
  const outcomes = new Set<string>();
  const property = fc.property(rows, fc.nat(), fc.jsonValue({ maxDepth: 1 }), ({ name, text }, at, value) => {
    let values = 0;
    JSON.parse(text, () => values++);
    let seen = 0;
    const changed = JSON.stringify(JSON.parse(text, (_key, old) => (seen++ === at % values ? value : old)));
    let record;
    try {
      record = decodeRow(name, changed);
    } catch {
      return void outcomes.add('refused');
    }
    outcomes.add('read');
    expect(RECORD_SCHEMAS[name].safeParse(record).error).toBeUndefined();
    expect(decodeRow(name, encodeRow(record))).toEqual(record);
  });
  fc.assert(property, { seed: 4, numRuns: 2000 });
  expect(outcomes).toEqual(new Set(['refused', 'read']));
});
