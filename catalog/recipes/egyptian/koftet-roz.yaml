title: كفتة الأرز
aliases: [كفتة رز, كفتة بالصلصة والشبت, Egyptian Rice Kofta]
about: لحم أحمر يُفرم مع الأرز المدشوش والخضرة، وأشهره ما صُنع من لحم الجمل.
course: main
serves: 6
minutes: {prep: 35, cook: 45}
equipment: [محضرة طعام]
picture: meatballs red finger
steps:
- do: نطحن الأرز الجاف حتى يصير كالرمل الناعم.
  add: [short-grain-rice 1.25 cup (مغسول ومجفف)]
  skill: [blend]
- do: نفرم معه اللحم والبصل والثوم والشبت والبقدونس والكزبرة الخضراء والملح حتى يصير عجينة، ونشكّلها أصابع.
  add: [minced-beef 500 g (بلا دهن), onion 1, garlic 3, dill 1, parsley 1, cilantro 1, salt 1.5 tsp]
- do: نقليها في زيت غزير على 175 درجة 5 دقائق لكل دفعة.
  add: [vegetable-oil]
  timer: 5
  skill: [deep-fry]
  cue: تتكون قشرة بنية.
- do: نشوّح الثوم والكزبرة في قليل من زيت القلي، ونضيف الطماطم والماء والملح ونغليها 10 دقائق.
  group: للصلصة
  add: [garlic 4 (مهروس), coriander 2 tsp, passata 2.5 cup, water 2.5 cup, salt 1 tsp]
  timer: 10
  cue: تذهب رائحة الطماطم النيئة.
- do: نضيف الكفتة ونطبخها على نار هادئة 20 دقيقة.
  timer: 20
  skill: [simmer]
  cue: تنتفخ ويلين أرزها ولا أثر للون الوردي.
