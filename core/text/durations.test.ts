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
