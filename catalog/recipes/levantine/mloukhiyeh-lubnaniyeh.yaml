title: ملوخية لبنانية بالخل والبصل
aliases: [ملوخية ناعمة لبنانية, Lebanese Mloukhiyeh]
about: ملوخية مفرومة تُركَّب في الصحن طبقات، وتُختم ببصل منقوع في الخل.
course: main
serves: 6
minutes: {prep: 25, cook: 65}
picture: stew green
steps:
- do: نسلق الدجاج في الماء مع القرفة والغار والملح في قدر مغطاة على نار هادئة 45 دقيقة، ثم نفتته ونصفي ماءه.
  add: [chicken 1.4 kg, water 1.75 l, cinnamon-stick 1, bay-leaf 2, salt 2 tsp]
  timer: 45
  skill: [simmer, skim]
  cue: ينفصل عن العظم.
- do: نفرم البصل ناعمًا ونغمره بالخل.
  add: [red-onion 1, grape-vinegar 0.5 cup]
  skill: [chop]
- do: نقلّب الثوم والكزبرة في الزيت دقيقتين.
  add: [garlic 10 (مهروس), cilantro 2 (مفرومة), vegetable-oil 3 tbsp]
  timer: 2
  skill: [tasha]
  cue: تفوح الرائحة.
- do: نضيف ماء السلق، وحين يغلي نضيف الملوخية وعصير الليمون ونطهو دون غطاء على نار هادئة 10 دقائق.
  add: [molokhia 800 g (مفرومة), lemon-juice 4 tbsp]
  timer: 10
  skill: [simmer]
  cue: تتجانس وتبقى خضراء.
- do: نضع في الصحن الأرز والدجاج والملوخية، ثم الخبز المحمص والبصل بخله.
  add: [cooked-rice 900 g, pita 2 optional (محمص)]
  skill: [layer]
