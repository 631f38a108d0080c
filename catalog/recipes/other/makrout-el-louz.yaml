title: مقروط اللوز
aliases: [مقروط اللوز العاصمي, مقروط أبيض, Makrout el Louz]
about: معيّنات لوز بلا دقيق ولا سميد، يكسوها السكر الناعم في أعراس العاصمة.
course: sweet
serves: 12
minutes: {prep: 40, cook: 25, wait: 30}
equipment: [فرن]
picture: biscuits white diamond
steps:
- do: نخلط دقيق اللوز والسكر وبشر الليمون، ونضيف البيض تدريجيًا حتى تتماسك عجينة طرية.
  add: [almond-flour 450 g, sugar 150 g, lemon-zest 1 tbsp, egg 3]
- do: نبرمها على النشا حبالًا بسمك 3 سم، ونسطّحها قليلًا ونقطعها معيّنات.
  add: [cornstarch 3 tbsp]
  skill: [shape-dough]
- do: نخبزها في فرن مسخّن على 160 درجة 17 دقيقة.
  timer: 17
  cue: يتلون قاعها ويبقى وجهها فاتحًا.
- do: نغلي السكر والماء وماء الزهر 8 دقائق.
  add: [sugar 200 g, water 250 ml, orange-blossom-water 2 tbsp]
  timer: 8
  cue: يصير قطرًا خفيفًا.
- do: نغمس القطع الباردة في القطر ثم في السكر البودرة، ونتركها 30 دقيقة ونغلّفها بالسكر ثانية.
  add: [powdered-sugar 300 g]
  wait: 30
