title: موز مقلي كيرلا
aliases: [بازام بوري, Pazham Pori]
about: شرائح موز ناضج في خليط أصفر، رفيقة شاي العصر وإفطار رمضان في كيرلا.
course: sweet
serves: 4
minutes: {prep: 10, cook: 12}
picture: fried-sweet golden finger
steps:
- do: نخفق الدقيق ودقيق الأرز والسكر والكركم والهيل والملح بالماء خليطًا يغطي الملعقة.
  add: [flour 130 g or gluten-free-flour, rice-flour 2 tbsp, sugar 2 tbsp, turmeric pinch, ground-cardamom 0.25 tsp, salt pinch, water 190 ml]
  skill: [mix-batter]
- do: نقشر موز الطبخ ونقسمه، ثم نشرّحه بالطول ونغمسه في الخليط.
  add: [plantain 3 (ناضج مسودّ القشرة)]
- do: نقليه في زيت جوز الهند الغزير على 175 درجة 4 دقائق لكل دفعة.
  add: [coconut-oil (للقلي)]
  timer: 4
  skill: [deep-fry]
  cue: تنتفخ القشرة وتصير ذهبية.
