title: صوبة الخضر المغربية
aliases: [الصوبة, حساء الخضر المطحون المغربي, Moroccan Vegetable Soup]
about: عشاء الشتاء في البيوت، تُطحن خضره مع الكرفس والكزبرة ويُرش بالكمون.
course: soup
serves: 5
minutes: {prep: 15, cook: 35}
equipment: [خلاط]
picture: soup orange
steps:
- do: نقطع الجزر والبطاطس واللفت والكوسا والبصل والطماطم والكرفس قطعًا كبيرة.
  add: [carrot 3, potato 2, turnip 1, zucchini 2, onion 1, tomato 1, celery 1]
  skill: [chop]
- do: نطهوها مع الكزبرة الخضراء والماء والكركم والملح مغطاة 35 دقيقة.
  add: [cilantro 0.25, water 1.4 l, turmeric 0.5 tsp, salt 1.75 tsp]
  timer: 35
  skill: [simmer]
  cue: ينهرس الجزر بالشوكة.
- do: نطحنها مع زيت الزيتون، ونرش الكمون عند التقديم.
  add: [olive-oil 3 tbsp, cumin 1 tsp]
  skill: [blend]
