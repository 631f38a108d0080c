title: سلطة بلدي
aliases: [سلطة خضرا مصرية, Salata Baladi]
about: سلطة كل مائدة مصرية، تُتبّل بالكمون والخل وتُترك لتُخرج ماءها.
course: salad
labels: [classic]
serves: 4
minutes: {prep: 15, wait: 10}
picture: salad red
steps:
- do: نقطّع الطماطم والخيار والبصل والفلفل الرومي مكعبات صغيرة، ونفرم البقدونس والجرجير.
  add: [tomato 3, cucumber 3, onion 1, green-bell-pepper 1, parsley 0.5, arugula 0.5]
  skill: [chop]
- do: نتبّلها بعصير الليمون والخل والزيت والكمون والملح.
  add: [lemon-juice 2 tbsp, vinegar 1 tbsp, vegetable-oil 1 tbsp, cumin 1 tsp, salt 0.75 tsp]
  skill: [dress]
- do: نتركها 10 دقائق قبل التقديم.
  wait: 10
