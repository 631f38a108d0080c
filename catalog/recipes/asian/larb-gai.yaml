title: لارب الدجاج
aliases: [لاب غاي, سلطة الدجاج المفروم التايلندية, Larb Gai]
about: سلطة دافئة من لاوس وإيسان، سرها مسحوق الأرز المحمص.
course: salad
serves: 4
minutes: {prep: 15, cook: 15}
picture: salad cream
steps:
- do: نحمّص الأرز الدبق جافًا 8 دقائق، ثم ندقه.
  add: [glutinous-rice 2 tbsp]
  timer: 8
  skill: [toast, pound]
  cue: يصير بنيًا فاتحًا.
- do: نطهو الدجاج المفروم مع الماء ونفتته 7 دقائق.
  add: [minced-chicken 450 g, water 3 tbsp]
  timer: 7
  cue: لا أثر للون الوردي.
- do: نخلطه بعيدًا عن النار بصلصة السمك وعصير الليمون الأخضر والفلفل المجروش والشالوت والنعناع والأرز المدقوق.
  add: [fish-sauce 2 tbsp or salt 1 tsp, lime-juice 3 tbsp, chili-flakes 2 tsp, shallot 3 (شرائح), mint 0.5]
  skill: [dress]
- do: نقدمه مع الخس.
  add: [lettuce 0.5 optional]
