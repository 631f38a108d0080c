title: جحنون
aliases: [جحنون يمني, Jachnun]
about: لفائف مورّقة من مطبخ يهود عدن، تبيت في فرن هادئ وتُؤكل صباحًا مع الطماطم المبشورة.
course: bread
serves: 6
minutes: {prep: 50, cook: 600, wait: 120}
equipment: [فرن, قدر فرن محكم]
picture: rolls brown finger
steps:
- do: نعجن الدقيق والسكر والدبس والملح بالماء حتى تنعم العجينة، ونقسمها كرات ونغطيها ساعتين.
  add: [flour 500 g, sugar 2 tbsp, date-molasses 1 tbsp, salt 1.5 tsp, water 300 ml]
  wait: 120
  skill: [knead]
- do: نمط كل كرة على سطح مدهون حتى تشف، وندهنها بالسمن ونطوي جانبيها ونلفها لفًا محكمًا.
  add: [ghee 140 g or vegan-butter]
  skill: [stretch-dough, laminate]
- do: نرصها في القدر بين طبقات من ورق الزبدة ونحكم غطاءه، ونخبزها على 105 درجات 10 ساعات.
  add: [baking-paper 2]
  timer: 600
  skill: [bake]
  cue: تصير بنية كهرمانية طرية.
- do: نقدمها مع الطماطم.
  add: [tomato 3 (مبشورة)]
