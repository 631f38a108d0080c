title: باستا البيستو
aliases: [مكرونة بالبيستو, باستا خضراء بالريحان, Pesto Pasta]
about: يسلق أهل جنوة معها البطاطس والفاصوليا الخضراء في القدر نفسه.
course: main
serves: 4
minutes: {prep: 15, cook: 20}
equipment: [خلاط]
picture: long-pasta green
steps:
- do: نطحن الريحان والثوم والصنوبر والبارميزان وزيت الزيتون بنبضات قصيرة كي لا يسخن الخليط ويسودّ.
  add: [basil 60 g, garlic 1, pine-nut 30 g or sunflower-seed, parmesan 60 g or nutritional-yeast 3 tbsp, olive-oil 100 ml]
  skill: [blend]
- do: نسلق البطاطس والفاصوليا الخضراء في ماء مغلي مملح 4 دقائق.
  add: [potato 1 (مكعبات صغيرة), green-bean 150 g (مقطعة), water, salt]
  timer: 4
  skill: [boil]
  cue: يزهو لون الفاصوليا.
- do: نضيف اللينغويني إلى القدر ونسلق 9 دقائق.
  add: [linguine 350 g or gluten-free-pasta]
  timer: 9
  skill: [boil-pasta]
  cue: تلين البطاطس وتنضج الخيوط.
- do: نخفف الصلصة في وعاء بقليل من ماء السلق، ونقلّب فيها ما سلقناه بعيدًا عن النار.
