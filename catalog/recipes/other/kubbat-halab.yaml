title: كبة حلب العراقية
aliases: [كبة تمن, كبة الأرز, Kubbat Halab]
about: كبة عراقية رغم اسمها، قشرتها من الأرز الأصفر لا من البرغل.
course: side
serves: 6
minutes: {prep: 60, cook: 55, wait: 30}
picture: fritters yellow oval
steps:
- do: نطبخ الأرز والبطاطس في الماء مع الكركم والملح مغطاة على نار هادئة 25 دقيقة.
  add: [short-grain-rice 2 cup, potato 1 (مكعبات صغيرة), water 4 cup, turmeric 1 tsp, salt 1.5 tsp]
  timer: 25
  cue: يلين الأرز جدًا ويجف ماؤه.
- do: نقلّب اللحم والبصل مع البهارات والملح على نار متوسطة 12 دقيقة، ثم نضيف البقدونس والزبيب.
  add: [minced-lamb 400 g, onion 2 (مفروم), mixed-spice 2 tsp, salt 0.75 tsp, parsley 0.5, raisin 30 g optional]
  timer: 12
  cue: تجف الحشوة ولا أثر للون الوردي.
- do: نعجن الأرز دافئًا مع النشا حتى يصير أملس، ونبرّده مع الحشوة 30 دقيقة.
  add: [cornstarch 3 tbsp]
  wait: 30
- do: نجوّف بيد مبللة قطعًا بحجم البيضة ونحشوها، ونغلقها بيضوية بلا شقوق.
  skill: [shape-kibbeh]
- do: نقليها على دفعات في زيت غزير على 180 درجة 5 دقائق.
  add: [vegetable-oil]
  timer: 5
  skill: [deep-fry]
  cue: تصير ذهبية مقرمشة.
