title: كوكيز الطحينة بالشوكولاتة
aliases: [كوكيز الطحينة, بسكويت الطحينة, كوكيز بالطحينية, Tahini Chocolate Cookies]
about: كوكيز طري الوسط يُعجن بالملعقة في وعاء واحد. إن صُنع بزبدة بذور دوار الشمس فقد يخضرّ داخله حين يبرد، ولا ضرر في ذلك.
course: sweet
serves: 8
minutes: {prep: 15, cook: 12, wait: 45}
equipment: [فرن]
picture: biscuits golden disc
steps:
- do: نخفق الطحينة مع السكر البني والزيت والماء والفانيليا حتى يلمع الخليط.
  add: [tahini 120 g or sunflower-seed-butter, brown-sugar 140 g, vegetable-oil 40 ml, water 60 ml, vanilla 1 tsp]
  skill: [whisk]
- do: نقلّب فيه الدقيق والبيكربونات والملح ثم الشوكولاتة، ونبرّد العجين 30 دقيقة.
  add: [flour 160 g or gluten-free-flour, baking-soda 0.5 tsp, salt 0.25 tsp, dark-chocolate 80 g optional (مفرومة)]
  wait: 30
- do: نصفّه كرات متباعدة على ورق زبدة ونضغطها قليلًا، ونخبزها في فرن مسخّن على 175 درجة 12 دقيقة.
  add: [baking-paper]
  timer: 12
  skill: [shape-balls, bake]
  cue: تتشقق وتجف أطرافها ووسطها ما زال لينًا.
- do: نتركها على الصينية 15 دقيقة لتتماسك.
  wait: 15
