import { summary } from './recipes';

export const DISHES = [
  summary('شوربة الخضار', 'chicken potato onion', { course: 'soup' }),
  summary('مندي الدجاج', 'chicken basmati-rice ghee', { aliases: ['Chicken Mandi'] }),
  summary('دجاج مقرمش', 'chicken egg flour', { difficulty: 'intermediate' }),
  summary('سلطة دجاج', 'chicken mayonnaise', { course: 'salad' }),
  summary('أَرُزّ بالحليب', 'rice milk sugar', { course: 'sweet' }),
  summary('كبسة لحم', 'lamb basmati-rice tomato', { cuisine: 'saudi', waitMinutes: 60 }),
  summary('فطيرة جبن', 'flour cheese'),
  summary('خيار باللبن', 'cucumber yogurt'),
  summary('شكشوكة', 'tomato egg onion salt vegetable-oil'),
  summary('سلطة طماطم بزيت الزيتون', 'tomato olive-oil bell-pepper sesame-oil', { course: 'salad' }),
  summary('بقلاوة', 'pistachio ghee sugar', { aliases: ['Baklava'], course: 'sweet' }),
  summary('بابا غنوج', 'eggplant tahini'),
  summary('كفتة مشوية', 'minced-beef parsley'),
];
