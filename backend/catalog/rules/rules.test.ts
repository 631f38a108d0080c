import { portion, recipe, step } from '@core/testing/recipes';

import { SOUP_STEPS, writtenRecipe, type Fields } from '../../testing/recipes';
import { checkRecipe } from '../check';
import { checkChangeable } from './changeable';
import { statedTimes } from './stated-times';

/** The faults of the sound soup once it has this third step. */
function faultsWith(step: Fields, fields: Fields = {}): string[] {
  const written = writtenRecipe({ steps: [...SOUP_STEPS, { do: 'نقلّب جيدًا.', ...step }], ...fields });
  return checkRecipe(written).map(({ field, message }) => `${field}: ${message}`);
}

describe('statedTimes', () => {
  test.each<[string, number[][]]>([
    ['نطبخه 20 دقيقة', [[20, 20]]],
    ['نطبخه ١٥ دقيقة', [[15, 15]]],
    ['نطبخه عشر دقائق', [[10, 10]]],
    ['نقلّبه دقيقتين', [[2, 2]]],
    ['نتركه نصف ساعة', [[30, 30]]],
    ['نتركه ساعةً ونصفًا', [[90, 90]]],
    ['نتركه ساعة و15 دقيقة', [[75, 75]]],
    ['نتركه لساعتين', [[120, 120]]],
    ['نخبزه من 8 إلى 10 دقائق', [[8, 10]]],
    ['نتركه من ساعة إلى ساعتين', [[60, 120]]],
    ['نتركه 3 أيام', [[4320, 4320]]],
    ['نقلّبه 30 ثانية', [[0.5, 0.5]]],
    ['نطبخه 40 دقيقة ونحركه كل 10 دقائق', [[40, 40]]],
    ['نخبزه على 200 درجة', []],
    ['نقطّعه شرائح دقيقة', []],
    ['نقليه مرة ثانية', []],
    ['نحفظه في الثلاجة أسبوعًا', []],
  ])('%s', (text, expected) => {
    expect(statedTimes(text).map(({ least, most }) => [least, most])).toEqual(expected);
  });
});

describe('the check refuses', () => {
  test.each<[string, Fields, RegExp, Fields?]>([
    ['an unlisted food', { do: 'نزيّنه بالبقدونس.' }, /^step 3.do: .*parsley/],
    ['a hidden allergen', { do: 'نرش السمسم.' }, /would hide sesame/],
    ['an allergen in a cue', { cue: 'تذوب الزبدة.' }, /^step 3.cue: .*would hide dairy/],
    ['an allergen that only the title has', { do: 'نرش اللوز.' }, /would hide nuts/, { title: 'حساء اللوز' }],
    ['bread that nothing makes', { do: 'نقدمه مع الخبز.' }, /would hide gluten/],
    ['an oil with an allergen', { do: 'نضيف زيت السمسم.' }, /would hide sesame/],
    ['an amount in figures', { do: 'نضيف 200 مل من الماء.' }, /"200 مل" would not scale/],
    ['an amount in words', { do: 'نضيف نصف كوب من الماء.' }, /would not scale/],
    ['an amount in a note', { add: ['tomato 2 (نحو 300 غ)'] }, /^step 3.add 1: .*would not scale/],
    ['a little spice in grams', { add: ['cumin 3 g'] }, /in spoons/],
    ['a time with no timer', { do: 'نتركه 10 دقائق.' }, /says 10 min, but there is no timer/],
    ['a timer that is not the time', { do: 'نتركه 10 دقائق.', wait: 15 }, /^step 3.wait: is 15, but the text says 10/],
    ['a second time', { do: 'نتركه 10 دقائق ثم 5 دقائق.', wait: 10 }, /also says 5/],
    ['a timer and a wait', { timer: 2, wait: 2, cue: 'يغلي.' }, /not both/],
    ['too little cooking time', {}, /^minutes.cook: is 10/, { minutes: { prep: 10, cook: 10 } }],
    ['too much cooking time', {}, /^minutes.cook: is 120/, { minutes: { prep: 10, cook: 120 } }],
    ['a wait left out of the total', { do: 'نتركه ساعتين.', wait: 120 }, /^minutes.wait: is 0/],
    ['a total wait that no step has', {}, /^minutes.wait: is 240/, { minutes: { prep: 10, cook: 25, wait: 240 } }],
    ['a timer with no cue', { timer: 2 }, /^step 3.cue/],
    ['heat with no cue', { skill: ['simmer'] }, /^step 3.cue/],
    ['poultry with no safe sign', { add: ['chicken 500 g'], cue: 'يتحمر.' }, /chicken needs a safe sign/],
    ['mince that stays pink', { add: ['minced-beef 300 g'], cue: 'يبقى ورديًا.' }, /minced-beef needs a safe sign/],
    ['dried beans with no safe sign', { add: ['chickpea 200 g'] }, /chickpea needs a safe sign/],
    ['pork', { add: ['bacon 50 g'] }, /no pork and no alcohol/],
    ['alcohol as a swap', { add: ['vinegar 1 tbsp or wine'] }, /no pork and no alcohol/],
    ['too much salt', { add: ['salt 3 tbsp'] }, /of salt a person/],
    ['too much soda', { add: ['baking-soda 3 tbsp'] }, /of baking soda a person/],
    ['too much spice', { add: ['cumin 2 cup'] }, /of spice a person/],
    ['too much liquid', { add: ['water 8 l'] }, /of liquid a person/],
    ['too large a portion', { add: ['potato 8 kg'] }, /of food a person/],
    ['a tin greased with nothing', { do: 'نصبه في صينية مدهونة.' }, /^step 3.do: says "مدهونه", but not with what/],
    ['greasing beside a food that is no fat', { do: 'نضع البصل في قالب مدهون.' }, /not with what/],
    ['a board dusted with nothing', { do: 'نفرده على سطح مرشوش.' }, /not with what/],
    ['brushing with nothing', { do: 'نقلبه وندهنه بالباقي.' }, /not with what/],
    ['an oven with no heat', { do: 'ندخله الفرن.' }, /^step 3.do: uses the oven/],
    ['baking with no heat', { skill: ['bake'], cue: 'يتحمر.' }, /uses the oven/],
    ['a long simmer with no word of a lid', { do: 'نتركه على نار هادئة 60 دقيقة.', timer: 60, cue: 'يلين.' }, /^step 3.do: simmers 60 min/, { minutes: { prep: 10, cook: 85 } }],
    ['salt that is noted for something else', { add: ['salt 1 kg (خشن)'] }, /of salt a person/],
    ['too small a portion', {}, /too little for a main dish/, { course: 'main', serves: 30 }],
  ])('%s', (...[, step, fault, fields]) => {
    expect(faultsWith(step, fields)).toEqual([expect.stringMatching(fault)]);
  });
});

describe('the check accepts', () => {
  test.each<[string, Fields, Fields?]>([
    ['a general word for a listed food', { do: 'نضيف الجبن والزيت.', add: ['feta 100 g'] }],
    ['the name of a swap', { do: 'نضيف السمن.', add: ['olive-oil 1 tbsp or ghee'] }],
    ['a word of a listed name', { do: 'نضيف الحليب.', add: ['coconut-milk 200 ml'] }],
    ['dough made of listed flour', { do: 'نعجن الدقيق ثم نفرد العجين.', add: ['flour 200 g'] }],
    ['its own stock', { do: 'نصفي المرق.' }],
    ["a fish's flesh", { add: ['fish 500 g'], cue: 'يبيضّ اللحم.' }],
    ['a food as a likeness', { do: 'نشكّله كرات بحجم البرتقالة.' }],
    ['words that only spell a food', { do: 'نفرده بسمك الإبهام، وننتبه لشوكه الدقيق.' }],
    ['an amount for each piece', { do: 'نضع نصف كوب في كل طبق.' }],
    ['a timer within a range', { do: 'نتركه 8 إلى 10 دقائق.', wait: 9 }],
    ['a short aside', { do: 'نتركه 10 دقائق ثم نقلّبه دقيقة.', wait: 10 }],
    ['a long time in batches', { do: 'نسخّنه على دفعات.' }, { minutes: { prep: 10, cook: 90 } }],
    ['poultry with a safe sign', { add: ['chicken 500 g'], cue: 'تبلغ حرارته 74 درجة.' }],
    ['beans with a safe sign', { add: ['chickpea 200 g'], cue: 'تُهرس الحبة بسهولة.' }],
    ['a brine', { do: 'ننقعه في الملح ثم نشطفه.', add: ['salt 6 tbsp'] }],
    ['a salt crust', { add: ['salt 2 kg (للقشرة)'] }],
    ['a tin greased with a named fat', { do: 'نصبه في صينية مدهونة بالزيت.' }],
    ['a tin greased with a fat that the step adds', { do: 'نصبه في صينية مدهونة.', add: ['butter 10 g'] }],
    ['brushing with a mixture', { do: 'ندهنه بباقي الخليط.' }],
    ['an oven with degrees', { do: 'ندخله الفرن على 180 درجة.' }],
    ['an oven heated first', { do: 'ندخله في فرن مسخَّن.' }],
    ['a cold start', { do: 'نضعه في فرن بارد ثم نشغّله.' }],
    ["the oven's grill", { do: 'نضعه تحت شواية الفرن.' }],
    ['baking in embers', { do: 'ندفنه في الجمر.', skill: ['bake'], cue: 'يتحمر.' }],
    ['a covered simmer', { do: 'نتركه مغطى على نار هادئة 60 دقيقة.', timer: 60, cue: 'يلين.' }, { minutes: { prep: 10, cook: 85 } }],
    ['an uncovered simmer', { do: 'نطبخه مكشوفًا 60 دقيقة.', timer: 60, cue: 'يلين.' }, { minutes: { prep: 10, cook: 85 } }],
    ['a simmer that is topped up', { do: 'نسلقه 60 دقيقة ونزيد الماء كلما نقص.', timer: 60, cue: 'يلين.' }, { minutes: { prep: 10, cook: 85 } }],
    ['a pressure cooker', { do: 'نطهوه تحت الضغط 60 دقيقة.', timer: 60, cue: 'يلين.' }, { minutes: { prep: 10, cook: 85 } }],
    ['a salty pickle', { add: ['salt 6 tbsp'] }, { picture: 'pickles' }],
  ])('%s', (...[, step, fields]) => {
    expect(faultsWith(step, fields)).toEqual([]);
  });
});

test.each([
  ['نقدمها مع الملوج.', true, 1],
  ['نقدمها مع الخبز.', true, 0],
  ['نقدمها مع الملوج.', false, 0],
])('"%s" with bread that is optional (%s) has %i faults', (text, optional, faults) => {
  const dish = recipe('سلتة', [{ ...portion('tannour-bread'), optional }]);
  const steps = [step(text, { ingredientIds: ['i1'] })];
  expect(checkChangeable({ ...dish, steps })).toHaveLength(faults);
});
