import type { Allergen } from '../recipe/vocabulary';
import { wordMap } from '../text/tokens';

/**
 * Dishes, and words too ambiguous for the dictionary, with what they may hold when a line names them as an ingredient.
 * They raise a doubt and never make a name recognised.
 */
const ROWS: readonly (readonly [words: string, allergens: Allergen[]])[] = [
  [
    `كعك كعكة دونات وافل بانكيك براونيز مافن كوكي غريبة بيتيفور تارت بغرير مطبق donut doughnut waffle pancake brownie muffin pie tart`,
    ['gluten', 'dairy', 'eggs'],
  ],
  ['بقلاوة بسبوسة معمول نمورة baklava', ['gluten', 'dairy', 'nuts']],
  ['بيتزا فطائر فطيرة معجنات مناقيش منقوشة لقيمات زلابية حرشة عصيدة فتة pizza', ['gluten', 'dairy']],
  [
    'هريسة منتو برك مقروط محمصة سن ساندويش ساندويتش سندويش سندوتش كشري حواوشي sandwich roll wrap dumpling stuffing',
    ['gluten'],
  ],
  ['شباكية برازق', ['gluten', 'sesame', 'nuts']],
  ['سلو سفوف', ['gluten', 'sesame', 'nuts', 'dairy']],
  ['مهلبية محلبية بشاميل', ['dairy']],
  ['متبل فلافل طعمية falafel', ['sesame', 'gluten']],
  ['محمرة', ['nuts', 'gluten']],
  ['فيليه صافي مالح صيادية سوشي sushi', ['fish']],
  ['كليجة جرك ملاتيت داطلي', ['gluten', 'dairy', 'eggs', 'sesame', 'nuts']],
  ['بورك عوامة تشريب مكمورة رشوف مجللة قشطوطة', ['gluten', 'dairy']],
  ['هيطلية', ['dairy', 'gluten', 'nuts']],
  ['لوزينة ساهون', ['nuts']],
  ['مدكوكة', ['sesame', 'nuts']],
  ['عظمة عضمة', ['eggs']],
];

export const HINT_WORDS = ROWS.map(([words]) => words).join(' ');

export const HINTS = wordMap(ROWS);
