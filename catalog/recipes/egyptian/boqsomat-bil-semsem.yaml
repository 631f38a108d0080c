title: بقسماط بالسمسم
aliases: [أصابع بقسماط الأفران, Egyptian Sesame Breadsticks]
about: أصابع يابسة هشة من الفرن الإفرنجي، تُغمس في شاي العصر.
course: bread
serves: 10
minutes: {prep: 35, cook: 40, wait: 60}
equipment: [فرن]
picture: biscuits golden finger
steps:
- do: نبسّ الدقيق والملح واليانسون بالزيت، ونعجنه بالخميرة والسكر والماء، ثم نريحه 40 دقيقة.
  add: [flour 450 g, salt 1 tsp, anise 1 tsp, vegetable-oil 100 ml, yeast 1.5 tsp, sugar 1 tbsp, water 190 ml]
  wait: 40
  skill: [knead, proof]
- do: نفتله أصابع، ونبللها وندحرجها في السمسم، ونتركها 20 دقيقة.
  add: [sesame 80 g optional]
  wait: 20
  skill: [shape-dough]
- do: نخبزها في فرن مسخّن مسبقًا على 190 درجة 18 دقيقة.
  timer: 18
  skill: [bake]
  cue: تصير ذهبية.
- do: نخفض الفرن إلى 120 درجة ونتركها 22 دقيقة.
  timer: 22
  cue: تنكسر جافة.
