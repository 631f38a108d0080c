title: بولغوغي
aliases: [بولجوجي, لحم كوري مشوي, Bulgogi]
about: معناه لحم النار، وتطرّيه الكمثرى المبشورة في تتبيلته.
course: main
serves: 4
minutes: {prep: 15, cook: 10, wait: 60}
picture: saute brown
steps:
- do: نخلط الكمثرى والثوم وصلصة الصويا والسكر البني وزيت السمسم والفلفل الأسود.
  add: [pear 0.5 (مبشورة), garlic 4 (مهروس), soy-sauce 4 tbsp or coconut-aminos, brown-sugar 2 tbsp, sesame-oil 1 tbsp or vegetable-oil, black-pepper 0.5 tsp]
- do: نقلّب فيها اللحم والبصل ونبرّدهما ساعة.
  add: [beef-steak 600 g (رقيق جدًا), onion 1 (شرائح)]
  wait: 60
  skill: [marinate]
- do: نحمّره في مقلاة حامية بالزيت 4 دقائق لكل دفعة.
  add: [vegetable-oil 1 tbsp]
  timer: 4
  skill: [brown]
  cue: يجف سائله وتتحمر أطرافه.
- do: ننثر البصل الأخضر ونأكله في أوراق الخس.
  add: [green-onion 2, lettuce 1 optional]
