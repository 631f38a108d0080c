title: فايش صعيدي
aliases: [فايش بالكركم, Saidi Fayesh]
about: بقسماط الصعيد الأصفر الذي يُغمس في الشاي بالحليب، وهذه طريقته بالخميرة الجاهزة.
course: bread
serves: 12
minutes: {prep: 30, cook: 80, wait: 255}
equipment: [فرن]
picture: biscuits yellow finger
steps:
- do: نبسّ الدقيق والكركم والسمسم والملح بالسمن، ثم نعجنه بالخميرة والسكر والحليب الدافئ.
  add: [flour 600 g, turmeric 1.5 tsp, sesame 3 tbsp optional, salt 0.5 tsp, ghee 110 g, yeast 2 tsp, sugar 80 g, milk 320 ml]
  skill: [rub-in, knead]
- do: نشكّله أسطوانات في صينية، ونخمّره 135 دقيقة.
  wait: 135
  skill: [proof]
- do: نخبزه في فرن مسخّن مسبقًا على 185 درجة 30 دقيقة.
  timer: 30
  skill: [bake]
  cue: يتحمر وجهه.
- do: نتركه يبرد ساعتين ثم نقطّعه أصابع.
  wait: 120
- do: نحمّصه على 130 درجة 50 دقيقة.
  timer: 50
  cue: ييبس حتى قلبه.
