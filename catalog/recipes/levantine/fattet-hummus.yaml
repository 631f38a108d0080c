title: فتة حمص
aliases: [تسقية باللبن, فتة بالسمنة, Fattet Hummus]
about: فطور الجمعة في دمشق، ويُسكب عليه السمن وهو يفور عند التقديم.
course: breakfast
labels: [classic, ramadan]
serves: 4
minutes: {prep: 15, cook: 18}
equipment: [فرن]
picture: fatteh white
steps:
- do: نقطّع الخبز مربعات ونحمّصه في فرن مسخَّن إلى 190 درجة 8 دقائق.
  add: [pita 2 or gluten-free-bread 5]
  timer: 8
  skill: [toast]
  cue: يتقرمش.
- do: نسخّن الحمص في الماء مع الكمون 8 دقائق.
  add: [cooked-chickpea 500 g, water 2 cup, cumin 1 tsp]
  timer: 8
  skill: [simmer]
  cue: يطرى ويسخن.
- do: نخفق الزبادي بالطحينة والثوم وعصير الليمون والملح.
  add: [yogurt 600 g or soy-yogurt, tahini 3 tbsp optional, garlic 2 (مهروس), lemon-juice 2 tbsp, salt 1 tsp]
  skill: [whisk]
- do: نسقي الخبز بمغرفة من ماء السلق، ونضع فوقه الحمص ثم الزبادي.
  skill: [layer]
- do: نحمّر الصنوبر في السمن دقيقتين ونسكبه على الوجه.
  add: [pine-nut 30 g optional, ghee 3 tbsp or olive-oil]
  timer: 2
  skill: [tasha]
  cue: يصير ذهبيًا.
