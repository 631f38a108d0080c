import fc from 'fast-check';

import { findDurations, stepTimer } from './durations';

describe('stepTimer', () => {
  test.each([
    ['نتركه ١٠ دقائق', 10],
    ['نغليه لمدة دقيقة', 1],
    ['نقلبه لدقيقتين', 2],
    ['يخبز لعشر دقائق', 10],
    ['خمس عشرة دقيقة', 15],
    ['خمسة وعشرين دقيقة', 25],
    ['من 20 إلى 25 دقيقة على 180 درجة', 20],
    ['نتركها 10د', 10],
    ['ربع ساعة', 15],
    ['ثلث ساعة', 20],
    ['ثلاثة أرباع الساعة', 45],
    ['ساعة إلا ربع', 45],
    ['ساعة ونصف', 90],
    ['ساعة و15 دقيقة', 75],
    ['ساعة إلى ساعتين', 60],
    ['نص ساعة الا خمسة', 25],
    ['ساعة إلا عشر دقائق', 50],
    ['90 ثانية', 2],
    ['10 ساعات', 600],
    ['نحركه كل 5 دقائق لمدة نصف ساعة', 30],
    ['ننقعه 12 ساعة ثم نسلقه 40 دقيقة', 40],
    ['Bake 1 hour 30 minutes', 90],
    ['Simmer for half an hour', 30],
    ['a 20-minute rest', 20],
  ])('%s', (text, minutes) => {
    expect(stepTimer(text)).toBe(minutes * 60);
  });

  test.each([
    'نقلبه 30 ثانية',
    'ننقعه 12 ساعة',
    'نقطعه شرائح دقيقة',
    'نحركه مع عقارب الساعة',
    'نخرجه قبل التقديم بساعة',
    'نقلبه مرة ثانية على 180 درجة',
  ])('has none for %s', (text) => {
    expect(stepTimer(text)).toBeNull();
  });
});

test('findDurations locates each time in the text', () => {
  const text = 'نغليه ٥ دقائق ثم نتركه ساعةً ونصف.';
  expect(findDurations(text).map(({ seconds, start, end }) => [seconds, text.slice(start, end)])).toEqual([
    [300, '٥ دقائق'],
    [5400, 'ساعةً ونصف'],
  ]);
});

test('every time in a step is found in its place, whatever its number and digits', () => {
  const units = fc.constantFrom<[string, number]>(['ثانية', 1], ['دقائق', 60], ['min', 60], ['ساعات', 3600]);
  const digits = fc.constantFrom('0123456789', '٠١٢٣٤٥٦٧٨٩');
  const times = fc
    .tuple(fc.integer({ min: 1, max: 999 }), digits, fc.constantFrom('', ' '), units)
    .map(
      ([count, keys, gap, [word, seconds]]) =>
        [count * seconds, String(count).replace(/\d/g, (digit) => keys[Number(digit)]) + gap + word] as const,
    );
  const links = fc.constantFrom(' ثم نتركه ', '.\nنخبزه على 180 درجة لمدة ', ' 🍲 نُقلِّبه ');
  const property = fc.property(fc.array(fc.tuple(links, times), { maxLength: 4 }), (parts) => {
    const text = parts.map(([link, [, written]]) => link + written).join('');
    const found = findDurations(text).map(({ seconds, start, end }) => [seconds, text.slice(start, end)]);
    expect(found).toEqual(parts.map(([, time]) => time));
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('in any text, times are whole seconds that do not overlap, and the timer is one that the Editor takes', () => {
  const words = fc.constantFrom(
    ...'0 5 ١٥ 0.1 1/2 1/0 ½ - إلى و ونصف إلا ربع كل ثانية دقيقة لدقيقتين ساعة ساعات hour'.split(' '),
    '9'.repeat(308),
  );
  const texts = fc.array(fc.oneof({ arbitrary: words, weight: 9 }, fc.string({ unit: 'binary', maxLength: 3 })));
  const property = fc.property(texts, fc.constantFrom(' ', ''), (parts, gap) => {
    const text = parts.join(gap);
    let last = 0;
    for (const { seconds, start, end } of findDurations(text)) {
      expect(Number.isInteger(seconds) && seconds > 0).toBe(true);
      expect(last <= start && start < end && end <= text.length).toBe(true);
      last = end;
    }
    const minutes = (stepTimer(text) ?? 60) / 60;
    expect(Number.isInteger(minutes) && minutes >= 1 && minutes <= 600).toBe(true);
  });
  fc.assert(property, { seed: 2, numRuns: 3000 });
});
