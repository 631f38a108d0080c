title: بريوات اللوز بالعسل
aliases: [بريوات معسلة, Almond Briouats]
about: مثلثات محشوة بعقدة اللوز تُقلى وتُنقع في العسل، وتُصنع بالمئات قبل رمضان.
course: sweet
labels: [classic, ramadan]
serves: 12
minutes: {prep: 70, cook: 25, wait: 5}
equipment: [محضرة طعام]
picture: turnovers golden triangle
steps:
- do: نطحن اللوز مع السكر والمستكة، ونعجنه بالزبدة والقرفة وماء الزهر ونكوّره كرات صغيرة.
  add: [almond 400 g (مقشر ونصفه محمص), sugar 160 g, mastic pinch, butter 30 g or coconut-oil, cinnamon 0.5 tsp, orange-blossom-water 3 tbsp]
  skill: [blend, shape-balls]
- do: نقص ورق البريك شرائط ونطويها على الكرات مثلثات محكمة، ونلصقها بالدقيق المذاب في الماء.
  add: [brik-pastry 12, flour 1 tbsp, water 2 tbsp]
  skill: [seal-pastry]
- do: نقليها في زيت حرارته 165 درجة 5 دقائق لكل دفعة.
  add: [vegetable-oil]
  timer: 5
  skill: [deep-fry]
  cue: تذهّب بالتساوي.
- do: نغمرها في العسل الدافئ 5 دقائق، ثم نصفيها ونرش السمسم.
  add: [honey 500 g, sesame 1 tbsp optional]
  wait: 5
