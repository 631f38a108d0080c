title: حلوة الطابع
aliases: [حلوى الطابع, حلوة الطوابع, حلوة الطابع بالزيت, Halwat Tabaa]
about: بسكويت البيوت المغربية والجزائرية، يُقطع بالطوابع نجومًا وأهلّة ويُغمس في الشاي.
course: sweet
labels: [eid]
serves: 12
minutes: {prep: 30, cook: 30, wait: 15}
equipment: [فرن, قطاعات بسكويت]
picture: biscuits golden crescent
steps:
- do: نخفق البيض مع السكر حتى يذوب، ونزيد الزيت وبشر الليمون وسكر الفانيليا.
  add: [egg 3, sugar 150 g, vegetable-oil 150 ml, lemon-zest 1 tbsp, vanilla-sugar 2 tsp]
  skill: [whisk]
- do: ندخل الدقيق والبيكنج باودر شيئًا فشيئًا حتى تجتمع عجينة لا تعلق باليد، ونريحها 15 دقيقة.
  add: [flour 500 g, baking-powder 2.5 tsp]
  wait: 15
- do: نبسطها بسمك 7 مم ونقطعها بالطوابع، ونصفّها على صينيتين.
  skill: [roll-dough]
- do: ندهن وجهها بصفار البيض المخفوق مع الماء، وننثر عليه السمسم.
  add: [egg-yolk 1, water 1 tbsp, sesame 1 tbsp optional]
- do: نخبز كل صينية في فرن مسخّن على 180 درجة 15 دقيقة.
  timer: 15
  skill: [bake]
  cue: يلمع وجهها ويصير أسفلها ذهبيًا.
