import { DISHES } from '../testing/dishes';
import { summary } from '../testing/recipes';
import { similarDishes } from './similar';

test('similar dishes share the course, the most alike first', () => {
  const dishes = [
    summary('سلطة', 'chicken basmati-rice', { course: 'salad' }),
    summary('فول', 'tomato'),
    summary('مندي اللحم', 'lamb basmati-rice'),
  ];
  expect(similarDishes(DISHES[1], [DISHES[1], ...dishes], 5).map(({ title }) => title)).toEqual(['مندي اللحم', 'فول']);
});

test('a variant of the dish is similar in any course, and comes first', () => {
  const [dish, ...others] = [
    summary('بان كيك', 'flour egg milk', { course: 'breakfast' }),
    summary('بان كوون', 'rice', { course: 'breakfast' }),
    summary('بان كيك الموز', 'flour banana', { course: 'sweet' }),
    summary('بسبوسة', 'flour milk', { course: 'sweet' }),
  ];
  expect(similarDishes(dish, others, 5).map(({ title }) => title)).toEqual(['بان كيك الموز', 'بان كوون']);
});
