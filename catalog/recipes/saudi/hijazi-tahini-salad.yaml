title: سلطة خيار بالطحينة حجازية
aliases: [سلطة طحينة حجازية, سلطة الكابلي, Hijazi Cucumber Tahini Salad]
about: خيار في طحينة محمّضة بالخل، يُقدَّم مع الكابلي والأرز بالحمص.
course: salad
serves: 4
minutes: {prep: 10}
picture: dip cream
steps:
- do: نخفق الطحينة مع الخل وعصير الليمون والثوم والكمون والملح، ونضيف الماء تدريجيًا حتى تنعم.
  add: [tahini 100 g or sunflower-seed-butter, vinegar 1 tbsp, lemon-juice 2 tbsp, garlic 1 (مهروس), cumin 0.5 tsp, salt 0.5 tsp, water 100 ml]
  skill: [whisk]
- do: نفرم الخيار والبقدونس ونقلبهما فيها.
  add: [cucumber 3, parsley 2 tbsp]
  skill: [chop]
