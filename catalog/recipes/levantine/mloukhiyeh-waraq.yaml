title: ملوخية ورق شامية
aliases: [ملوخية ورق, ملوخية سورية, Syrian Mloukhiyeh]
about: تُطبخ أوراقها في الشام كاملة، وتُقلَّب مع الثوم والكزبرة حتى تذهب لزوجتها.
course: main
labels: [classic, guests]
serves: 6
minutes: {prep: 25, cook: 100}
picture: stew green
steps:
- do: نسلق الدجاج في الماء مع البصل والهيل والملح في قدر مغطاة على نار هادئة 45 دقيقة، ثم نفتته ونصفي ماءه.
  add: [chicken 1.4 kg, water 2 l, onion 1, cardamom 4, salt 2 tsp]
  timer: 45
  skill: [simmer, skim]
  cue: ينفصل عن العظم.
- do: نقلّب الثوم والكزبرة الخضراء والمطحونة في الزيت دقيقتين.
  add: [garlic 14 (مفروم), cilantro 1 (مفرومة), coriander 1 tbsp, vegetable-oil 5 tbsp]
  timer: 2
  skill: [saute]
  cue: يصفرّ الثوم.
- do: نضيف ورق الملوخية مغسولًا ومجففًا ونقلّبه 10 دقائق.
  add: [molokhia 700 g (ورق)]
  timer: 10
  cue: يذبل وتختفي خيوطه اللزجة.
- do: نغمره بماء السلق ونطهوه على نار هادئة 35 دقيقة، ثم نضيف الدجاج وعصير الليمون.
  add: [lemon-juice 5 tbsp]
  timer: 35
  skill: [stew]
  cue: يطرى الورق.
