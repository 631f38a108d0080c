title: بالاك بانير
aliases: [سبانخ بالبانير, ساغ بانير, Palak Paneer]
about: مكعبات جبن طازج في سبانخ مهروسة بالثوم، من أشهر أطباق شمال الهند النباتية.
course: main
serves: 4
minutes: {prep: 15, cook: 22}
equipment: [خلاط]
picture: curry green square
steps:
- do: نسلق السبانخ دقيقتين وننقلها إلى ماء بارد، ثم نطحنها مع الفلفل الأخضر والزنجبيل والماء.
  add: [spinach 500 g, green-chili 2, ginger 15 g, water 0.5 cup]
  timer: 2
  skill: [blanch, blend]
  cue: تذبل الأوراق وتبقى خضراء.
- do: نشوّح الكمون والثوم والبصل في السمن، ثم الطماطم، ويستغرق ذلك كله 12 دقيقة.
  add: [cumin-seed 1 tsp, garlic 6 (مفروم), onion 1 (مفروم), ghee 2 tbsp or vegetable-oil, tomato 1 (مفرومة)]
  timer: 12
  skill: [saute]
  cue: يشقرّ البصل وتذوب الطماطم.
- do: نضيف السبانخ والملح والغارام ماسالا ونطهو دون غطاء 4 دقائق.
  add: [salt 1.25 tsp, garam-masala 0.75 tsp]
  timer: 4
  skill: [simmer]
  cue: تبقبق الصلصة.
- do: نضيف البانير والكريمة ونسخّن 3 دقائق.
  add: [paneer 300 g or tofu (مكعبات متماسكة), cooking-cream 3 tbsp or coconut-cream]
  timer: 3
  cue: تطرى المكعبات.
