title: دزيريات
aliases: [دزيريات باللوز, دزيريات جزائرية, Dziriette]
about: سلال صغيرة من اللوز والعسل تحمل اسم دزاير، أي مدينة الجزائر.
course: sweet
serves: 12
minutes: {prep: 75, cook: 25, wait: 30}
equipment: [فرن, قوالب صغيرة, منقاش]
picture: tart golden ball
steps:
- do: نفرك الدقيق بالسمن والملح، ونعجنه بماء الزهر والماء ونغطيه 30 دقيقة.
  add: [flour 300 g, ghee 75 g or vegan-butter 90 g, salt pinch, orange-blossom-water 2 tbsp, water 90 ml]
  wait: 30
  skill: [knead]
- do: نخلط دقيق اللوز والسكر والبيض وبشر الليمون.
  add: [almond-flour 300 g, sugar 120 g, egg 3, lemon-zest 2 tsp]
- do: نفرد العجين على النشا بسمك مليمتر، ونبطّن به القوالب المدهونة بالزيت ونملؤها إلى ثلاثة أرباعها، وننقش الحواف بالمنقاش.
  add: [cornstarch 3 tbsp, vegetable-oil 1 tbsp]
  skill: [roll-dough, mould-pastry]
- do: نخبزها في فرن مسخّن على 170 درجة 25 دقيقة.
  timer: 25
  cue: تتماسك الحشوة وتصير ذهبية فاتحة.
- do: نخرجها من القوالب ونغمسها في العسل الدافئ ونصفيها.
  add: [honey 300 g]
