title: صفوف
aliases: [صفوف بالكركم, Sfouf]
about: كعكة لبنانية صفراء بالكركم واليانسون، لا يدخلها بيض.
course: sweet
serves: 12
minutes: {prep: 12, cook: 30, wait: 30}
equipment: [فرن, صينية 33×23 سم]
picture: cake yellow diamond
steps:
- do: نخلط الدقيق والسميد والكركم واليانسون والبيكنج باودر.
  add: [flour 250 g, fine-semolina 170 g, turmeric 1 tbsp, anise 2 tsp (مطحون), baking-powder 1 tbsp]
- do: نذيب السكر في الحليب والزيت، ونضيفه ونخفق حتى ينعم الخليط.
  add: [sugar 280 g, milk 380 ml or water, vegetable-oil 170 ml]
  skill: [mix-batter]
- do: ندهن الصينية بالطحينة ونسكب الخليط وننثر الصنوبر.
  add: [tahini 1.5 tbsp or vegetable-oil, pine-nut 30 g optional]
- do: نخبزه في فرن مسخَّن إلى 180 درجة 30 دقيقة.
  timer: 30
  skill: [bake]
  cue: يخرج العود نظيفًا.
- do: نتركه 30 دقيقة ثم نقطّعه معيّنات.
  wait: 30
