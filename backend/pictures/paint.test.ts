import sharp from 'sharp';

import { COLOR_HINTS, PICTURE_FORMS, type PictureBrief } from '@core/recipe/picture-forms';

import { dishColor } from './identity';
import { paint } from './paint';
import { planScene } from './plan';
import { render } from './render';

const FOODS = [
  'flour',
  'chicken',
  'tomato',
  'basmati-rice',
  'egg',
  'sea-bream',
  'mozzarella',
  'almond',
  'lemon',
  'parsley',
];

function briefOf(form: PictureBrief['form'], recipeId: string = form): PictureBrief {
  return {
    recipeId,
    cuisine: 'levantine',
    form,
    foods: FOODS.map((id, index) => ({ id, grams: 900 / (index + 1), last: index > 6 })),
  };
}

describe('paint', () => {
  it('gives the same card every time, as a small WebP', async () => {
    const card = await paint(briefOf('stew'), 'card');
    expect(await sharp(card).metadata()).toMatchObject({ format: 'webp', width: 480, height: 360 });
    expect(card.length).toBeLessThan(40_000);
    expect(card.equals(await paint(briefOf('stew'), 'card'))).toBe(true);
  });

  it('shows the same composition in the full picture and on the card', async () => {
    const full = await paint(briefOf('cake'), 'full');
    expect(await sharp(full).metadata()).toMatchObject({ format: 'webp', width: 1200, height: 900 });
    const thumbnail = (picture: Buffer): Promise<Buffer> => sharp(picture).resize(40, 30).raw().toBuffer();
    const [large, small] = await Promise.all([thumbnail(full), paint(briefOf('cake'), 'card').then(thumbnail)]);
    const difference = large.reduce((total, value, index) => total + Math.abs(value - small[index]!), 0);
    expect(difference / large.length).toBeLessThan(5);
  });
});

describe('render', () => {
  // Arithmetic that goes wrong gives NaN, which comes out as pure black.
  it.each(PICTURE_FORMS)('leaves no hole in a picture of %s', (form) => {
    const { pixels, width, height } = render(planScene(briefOf(form)), 0.1);
    expect(pixels).toHaveLength(width * height * 3);
    expect(pixels.includes(0)).toBe(false);
  });
});

describe('dishColor', () => {
  it('is one of a few dozen colours', () => {
    const briefs = COLOR_HINTS.flatMap((color) => PICTURE_FORMS.map((form) => ({ ...briefOf(form), color })));
    const colors = [...new Set(briefs.map(dishColor))];
    expect(colors.length).toBeLessThanOrEqual(36);
    expect(colors.filter((color) => !/^#[0-9a-f]{6}$/.test(color))).toEqual([]);
  });
});
