title: سندويش بطاطا لبناني
aliases: [عروسة بطاطا, سندويشة بطاطا بالثوم, Lebanese Fries Wrap]
about: أرخص سندويشات بيروت، بطاطا مع الثوم والملفوف والمخلل في خبز عربي.
course: main
labels: [kids]
serves: 4
minutes: {prep: 20, cook: 38}
equipment: [فرن]
picture: wrap golden
steps:
- do: نقطّع البطاطس أصابع ونقلّبها بالزيت والملح، ونشويها في فرن مسخَّن إلى 230 درجة 35 دقيقة.
  add: [potato 800 g, vegetable-oil 4 tbsp, salt 1 tsp]
  timer: 35
  skill: [chop, roast]
  cue: تصير ذهبية مقرمشة.
- do: نخلط الملفوف بالمايونيز وعصير الليمون.
  add: [cabbage 200 g (مفروم), mayonnaise 3 tbsp or vegan-mayonnaise, lemon-juice 1 tbsp]
- do: ندهن الخبز بالثومية، ونلف فيه البطاطس والملفوف والخيار المخلل والكاتشب.
  add: [pita 4, toum 3 tbsp optional, pickled-cucumber 3, ketchup 3 tbsp]
- do: نحمّص اللفائف في مقلاة 3 دقائق.
  timer: 3
  skill: [toast]
  cue: يتقرمش الخبز.
