title: بيواز
aliases: [سلطة البصل والبقدونس بالسماق, Biwaz]
about: فرشة البصل والبقدونس التي تُمد تحت الكباب في حلب.
course: salad
serves: 4
minutes: {prep: 10}
picture: salad green
steps:
- do: نقطّع البصل أجنحة رفيعة، ونفركه بالسماق والملح حتى يلين.
  add: [onion 2, sumac 1.5 tbsp, salt 0.5 tsp]
  skill: [chop]
- do: نفرم البقدونس خشنًا ونضيفه.
  add: [parsley 1]
- do: نقلّبه بعصير الليمون وزيت الزيتون.
  add: [lemon-juice 1 tbsp, olive-oil 1 tbsp]
  skill: [dress]
