import { sortsOf } from './index';
import { meatsAtHand } from './plain-meat';
import { termOf } from './terms';

/** Words that are one thing in one country and another in the next, where the dictionary gives one food or none. */
const BY_COUNTRY = new Map(
  Object.entries({
    بسباس: ['fennel', 'green-chili', 'red-chili'],
    لبن: ['yogurt', 'milk', 'buttermilk'],
    عيش: ['bread', 'rice'],
    شطة: ['hot-sauce', 'chili-powder', 'green-chili'],
    شمار: ['fennel-seed', 'cumin'],
    بزار: ['black-pepper', 'gulf-spice', 'mixed-spice'],
    قرعة: ['pumpkin', 'zucchini'],
    لوبيا: ['green-bean', 'white-bean'],
    معجون: ['tomato-paste'],
    هريسة: ['harissa'],
    دهن: ['ghee'],
    جداد: ['chicken'],
    سودة: ['liver'],
  }).map(([word, foodIds]) => [termOf(word), foodIds]),
);

/** The foods that a loose name may stand for in the cook's kitchen, or nothing for an exact one. */
export function foodsAtHand(name: string): string[] | undefined {
  return meatsAtHand(name) ?? BY_COUNTRY.get(termOf(name.replace(/^و/, '')))?.flatMap(sortsOf);
}
