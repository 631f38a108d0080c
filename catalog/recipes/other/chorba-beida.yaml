title: شربة بيضاء عاصمية
aliases: [شربة بيضاء, شوربة بيضاء جزائرية, Chorba Beida]
about: حساء دجاج بالقرفة من مدينة الجزائر، يُعقد بصفار البيض والليمون.
course: soup
serves: 5
minutes: {prep: 15, cook: 55}
picture: noodle-soup cream
steps:
- do: نقلّب الدجاج والبصل في السمن مع القرفة والفلفل الأسود على نار هادئة 8 دقائق.
  add: [chicken-thigh 500 g, onion 1 (مبشور), smen 1 tbsp or olive-oil, cinnamon-stick 1, black-pepper 0.5 tsp]
  timer: 8
  cue: يذبل البصل دون أن يتلون.
- do: نضيف الماء والملح والحمص ونغطيه على نار هادئة 40 دقيقة، ثم نفتت الدجاج ونعيده.
  add: [water 1.75 l, salt 1.75 tsp, cooked-chickpea 150 g]
  timer: 40
  skill: [simmer]
  cue: ينفصل عن العظم.
- do: نضيف الشعيرية ونغليها 5 دقائق.
  add: [vermicelli 60 g or rice-vermicelli]
  timer: 5
  cue: تلين.
- do: نخفق الصفار وعصير الليمون والبقدونس مع مغرفة مرق، ونصبه في القدر ونحرّك على أهدأ نار دقيقتين.
  add: [egg-yolk 1 optional, lemon-juice 2 tbsp, parsley 0.25]
  timer: 2
  cue: يبيضّ الحساء دون أن يغلي.
