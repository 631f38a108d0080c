title: فادا باف
aliases: [وادا باو, برغر البطاطس الهندي, Vada Pav]
about: كرة بطاطس مقلية في خبزة طرية، شطيرة محطات القطار في مومباي.
course: main
serves: 4
minutes: {prep: 30, cook: 40}
picture: sandwich golden
steps:
- do: نسلق البطاطس 25 دقيقة ثم نقشرها ونهرسها.
  add: [potato 600 g]
  timer: 25
  skill: [boil, mash]
  cue: تلين تمامًا.
- do: نقلي بذور الخردل وورق الكاري والثوم والفلفل الأخضر والكركم في الزيت دقيقتين، ونخلطها بالبطاطس والملح ونكوّرها.
  add: [mustard-seed 1 tsp, curry-leaf 8, garlic 5 (مدقوق), green-chili 3 (مدقوق), turmeric 0.5 tsp, vegetable-oil 1 tbsp, salt 1 tsp]
  timer: 2
  skill: [tasha, shape-balls]
  cue: تفوح رائحة الثوم.
- do: نخفق دقيق الحمص والملح والبيكربونات بالماء، ونغمس فيه الكرات.
  group: للتغليف
  add: [chickpea-flour 130 g, salt 0.5 tsp, baking-soda pinch, water 140 ml]
  skill: [mix-batter]
- do: نقليها في زيت غزير على 180 درجة 4 دقائق لكل دفعة.
  add: [vegetable-oil (للقلي)]
  timer: 4
  skill: [deep-fry]
  cue: تصير صفراء ذهبية.
- do: نشق الخبز وندهنه بالتشاتني الأخضر وتشاتني التمر الهندي، ونضغط في كل خبزة كرة.
  group: للتقديم
  add: [burger-bun 8 or gluten-free-bread 16 (صغير), green-chutney 4 tbsp optional, tamarind-chutney 4 tbsp optional]
