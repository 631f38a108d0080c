title: منين بالعجوة
aliases: [منين, قراقيش بالعجوة, Egyptian Menen]
about: لفائف صغيرة بالعجوة والشمر، تُباع بالكيلو في الأفران طوال السنة.
course: sweet
labels: [eid]
serves: 10
minutes: {prep: 35, cook: 22, wait: 45}
equipment: [فرن, نشابة]
picture: biscuits golden square
steps:
- do: نبسّ الدقيق والشمر والسمسم والسكر والملح بالسمن الدافئ.
  add: [flour 450 g, fennel-seed 2 tsp, sesame 2 tbsp optional, sugar 60 g, salt 0.25 tsp, ghee 160 g or vegetable-oil 140 ml]
  skill: [rub-in]
- do: نجمعه بالخميرة والماء الدافئ، ونريحه 45 دقيقة.
  add: [yeast 1.5 tsp, water 150 ml]
  wait: 45
- do: نليّن العجوة بالزيت ونفتلها حبالًا. نفرد العجين ونلفه عليها، ثم نبططه قليلًا ونقطّعه.
  add: [date-paste 300 g, vegetable-oil 1 tbsp]
  skill: [roll-dough, shape-dough]
- do: نخبزه في فرن مسخّن مسبقًا على 185 درجة 22 دقيقة.
  timer: 22
  skill: [bake]
  cue: يصير ذهبيًا.
