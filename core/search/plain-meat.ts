import { FOODS, lineage } from '../foods/dictionary';
import { sortsOf } from './index';
import { termsOf } from './terms';

// In a recipe لحم is filed as beef. From someone who has it or wants none of it, it means any red meat.

const phraseOf = (name: string): string => termsOf(name.trim().replace(/^و/, '')).join(' ');
const MEAT = ['لحم', 'لحمة', 'لحوم', 'meat'].map(phraseOf);
/** In the Maghreb, كفتة is the mince itself. */
const MINCE = ['لحم مفروم', 'لحمة مفرومة', 'كفتة', 'minced meat'].map(phraseOf);

/** The foods that a name with no animal in it may stand for in the kitchen, or nothing for any other name. */
export function meatsAtHand(name: string): string[] | undefined {
  if (MEAT.includes(phraseOf(name))) return ['beef', 'lamb', 'goat', 'camel'].flatMap(sortsOf);
  return MINCE.includes(phraseOf(name)) ? ['minced-beef', 'minced-lamb'] : undefined;
}

/** The same after بدون, where offal, cured meats and stock go too. */
export function meatsToLeaveOut(name: string): string[] | undefined {
  if (MINCE.includes(phraseOf(name))) return ['minced-beef', 'minced-lamb', 'kofta'];
  if (!MEAT.includes(phraseOf(name))) return undefined;
  const red = FOODS.filter(
    ({ id, kind }) =>
      (kind === 'meat' || kind === 'minced-meat') && !lineage(id).some((sort) => /chicken|turkey/.test(sort)),
  );
  return [...red.map(({ id }) => id), 'meat-stock', 'tail-fat'];
}
