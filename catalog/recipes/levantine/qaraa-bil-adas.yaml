title: قرع بالعدس على طريقة غزة
aliases: [قرع وعدس بالطحينة, قرعية غزاوية, Gazan Pumpkin and Lentils]
about: قرع أصفر يذوب مع العدس، ويُختم بالطحينة والليمون وتقلية الثوم.
course: main
serves: 5
minutes: {prep: 15, cook: 50}
picture: stew orange
steps:
- do: نسلق العدس في الماء 15 دقيقة.
  add: [brown-lentil 200 g, water 1 l]
  timer: 15
  skill: [boil]
  cue: يبدأ يلين.
- do: نضيف القرع والبصل والكمون والملح، ونطهو مغطى 28 دقيقة.
  add: [pumpkin 900 g (مكعبات), onion 1 (مفروم), cumin 1.5 tsp, salt 1.75 tsp]
  timer: 28
  skill: [stew]
  cue: ينهرس القرع بالملعقة.
- do: نضيف الطحينة وعصير الليمون ونحرّك على النار 3 دقائق.
  add: [tahini 4 tbsp optional, lemon-juice 4 tbsp]
  timer: 3
  skill: [mash]
  cue: يتجانس القوام.
- do: نحمّر الثوم والفلفل الحار في زيت الزيتون دقيقتين ونسكبهما فوقه.
  add: [garlic 5 (مهروس), green-chili 1 (مفروم), olive-oil 4 tbsp]
  timer: 2
  skill: [tasha]
  cue: يصير الثوم ذهبيًا.
