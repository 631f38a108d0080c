title: خبز رمضان التركي
aliases: [رمضان بيدا, خبز تركي, Ramazan Pidesi]
about: رغيف منقوش بالأصابع يصطف له الناس أمام الأفران قبيل الإفطار.
course: bread
serves: 6
minutes: {prep: 25, cook: 15, wait: 90}
equipment: [فرن]
picture: flatbread golden
steps:
- do: نعجن الدقيق والخميرة والسكر والملح بالماء الدافئ عجينة لينة، ونغطيها 60 دقيقة.
  add: [flour 500 g, yeast 2 tsp, sugar 2 tsp, salt 1.5 tsp, water 360 ml]
  wait: 60
  skill: [knead, proof]
- do: نبسطها قرصين على ورق زبدة ونتركهما 30 دقيقة.
  add: [baking-paper]
  wait: 30
- do: ندهنهما بالصفار المخفوق بالزبادي، ونغرز الأصابع لنرسم إطارًا وشبكة، ونرش السمسم وحبة البركة.
  add: [egg-yolk 1 optional, yogurt 1 tbsp or water, sesame 1 tbsp optional, nigella 2 tsp]
- do: نحمّي الفرن وفيه صينية على 240 درجة، ونخبزهما عليها 13 دقيقة، ونلفهما بقماش.
  timer: 13
  cue: ينتفخان ويتحمران.
