title: الرغايف المقلية بالعسل
aliases: [مسمن معسل باللوز, Fried Honey Rghaif]
about: مربعات مورّقة صغيرة محشوة باللوز، تُقلى وتُعسَّل لصباح العيد.
course: sweet
serves: 10
minutes: {prep: 60, cook: 24, wait: 30}
picture: fried-sweet golden square
steps:
- do: نعجن الدقيق والملح وماء الزهر والماء، ونقسمه كرات صغيرة مدهونة بالزيت نريحها 30 دقيقة.
  add: [flour 400 g, salt 0.5 tsp, orange-blossom-water 2 tbsp, water 210 ml, vegetable-oil 4 tbsp]
  wait: 30
  skill: [knead]
- do: نخلط اللوز بالسكر والقرفة.
  add: [almond 180 g (محمص مجروش), sugar 50 g, cinnamon 1 tsp]
- do: نمطّ كل كرة حتى تشفّ وندهنها بالزبدة، وننثر عليها من الحشوة ونطويها مربعًا صغيرًا محكمًا.
  add: [butter 60 g or vegetable-oil (ذائبة)]
  skill: [stretch-dough, laminate]
- do: نقليها في زيت حرارته 170 درجة 3 دقائق لكل وجه.
  add: [vegetable-oil]
  timer: 3
  skill: [deep-fry]
  cue: تنتفخ طبقاتها وتذهّب.
- do: نغمسها في العسل الدافئ ونصفيها.
  add: [honey 350 g]
