title: شربة ليبية
aliases: [شوربة ليبية, شربة عربية, Libyan Sharba]
about: حساء الإفطار اليومي في ليبيا، وعلامته النعناع اليابس المفروك في آخره.
course: soup
labels: [ramadan]
serves: 6
minutes: {prep: 15, cook: 80}
picture: soup red
steps:
- do: نقلّب اللحم والبصل في الزيت 8 دقائق.
  add: [lamb 350 g (مكعبات صغيرة), onion 1 (مفروم ناعمًا), olive-oil 3 tbsp]
  timer: 8
  cue: يتحمر اللحم.
- do: نضيف معجون الطماطم والكركم والقرفة والشطة والملح والماء، ونغطيه على نار هادئة 55 دقيقة.
  add: [tomato-paste 3 tbsp, turmeric 1 tsp, cinnamon 0.5 tsp, chili-powder 0.5 tsp, salt 2 tsp, water 2 l]
  timer: 55
  skill: [simmer]
  cue: يلين اللحم.
- do: نضيف لسان العصفور والحمص والبقدونس ونطبخها 15 دقيقة.
  add: [orzo 90 g or short-grain-rice 70 g, cooked-chickpea 150 g, parsley 0.5]
  timer: 15
  cue: تلين الحبات.
- do: نفرك النعناع فوقها ونقدّمها بالليمون.
  add: [dried-mint 1 tbsp, lemon 1]
