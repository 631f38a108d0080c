title: عيش السرايا اللبناني
aliases: [عيش السرايا, Aish el Saraya]
about: خبز محمص يتشرب قطرًا مكرملًا وتعلوه القشطة.
course: sweet
serves: 8
minutes: {prep: 20, cook: 22, wait: 240}
picture: tray-sweet brown square
steps:
- do: نكسّر الشابورة ونفرشها في طبق.
  add: [rusk 250 g]
- do: نذيب السكر وحده في قدر على نار متوسطة 8 دقائق.
  add: [sugar 300 g]
  timer: 8
  skill: [caramel]
  cue: يصير كهرمانيًا.
- do: نبعد القدر ونضيف الماء الساخن بحذر، ثم نغليه مع عصير الليمون 4 دقائق ونسكبه على الشابورة ونكبسها بملعقة حتى تتشربه.
  add: [water 1.75 cup, lemon-juice 1 tsp]
  timer: 4
  cue: يذوب السكر المتصلب.
- do: نذيب النشا في الحليب وكريمة الخفق ونحرّك على النار 8 دقائق، ثم نضيف ماء الزهر.
  add: [cornstarch 50 g, milk 500 ml or oat-milk, whipping-cream 250 ml or coconut-cream, orange-blossom-water 1 tbsp]
  timer: 8
  skill: [thicken]
  cue: يثخن الخليط.
- do: نمدّه فوق الشابورة ونبرّده 4 ساعات، ونغطيه بالفستق.
  add: [pistachio 60 g optional (مطحون)]
  wait: 240
  skill: [set]
