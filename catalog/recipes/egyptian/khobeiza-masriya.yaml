title: خبيزة مصرية
aliases: [خبيزة بالسلق والأرز, Egyptian Khobeiza]
about: ورق بري شتوي يُسلق مع السلق ويُفرك ناعمًا، ويُثخَّن بقليل من الأرز.
course: main
serves: 4
minutes: {prep: 25, cook: 40}
equipment: [خلاط]
picture: soup green
steps:
- do: نقطّف الخبيزة والسلق والكزبرة الخضراء والشبت، ونغسلها مرارًا.
  add: [mallow 600 g, chard 1, cilantro 1, dill 0.5]
- do: نسلقها في المرق 15 دقيقة، ثم نطحنها معه.
  add: [chicken-stock 4 cup or vegetable-stock]
  timer: 15
  skill: [boil, blend]
  cue: يلين الورق تمامًا.
- do: نعيدها إلى القدر مع الأرز والملح، ونتركها على نار هادئة 20 دقيقة مع التقليب.
  add: [short-grain-rice 4 tbsp, salt 1.25 tsp]
  timer: 20
  skill: [simmer]
  cue: ينضج الأرز وتثخن.
- do: نحمّر الثوم في السمن دقيقتين ونصبه عليها.
  add: [garlic 7 (مهروس), ghee 2 tbsp or vegetable-oil]
  timer: 2
  skill: [tasha]
  cue: يصير ذهبيًا.
