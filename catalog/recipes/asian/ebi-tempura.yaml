title: تمبورا الروبيان
aliases: [جمبري تمبورا, تيمبورا, Shrimp Tempura]
about: خفة قشرتها من ماء مثلج وخليط يُترك متكتلًا عمدًا.
course: side
serves: 4
minutes: {prep: 25, cook: 10}
picture: fritters golden finger
steps:
- do: نقشر الروبيان إلا ذيله وننزع عرقه، ونحز بطنه ونفرده ونجففه، ونعفّره بالنشا.
  add: [jumbo-shrimp 500 g, cornstarch 3 tbsp]
  skill: [clean-seafood]
- do: نخفق صفار البيض بالماء المثلج، ونضيف الدقيق بتحريك قليل.
  add: [egg-yolk 1 optional, water 200 ml, flour 120 g or rice-flour]
  skill: [mix-batter]
- do: نغمس الروبيان ونقليه في الزيت على 180 درجة دقيقتين لكل دفعة صغيرة.
  add: [vegetable-oil (للقلي)]
  timer: 2
  skill: [deep-fry]
  cue: القشرة شقراء هشة واللحم معتم.
- do: نرشه بالملح ونقدمه فورًا مع الفجل الأبيض.
  add: [salt 0.5 tsp, daikon 80 g optional (مبشور)]
