title: باستييرا القمح والريكوتا
aliases: [فطيرة القمح بماء الزهر, Pastiera Napoletana]
about: فطيرة الربيع في نابولي، حشوتها قمح مسلوق معطر بماء الزهر.
course: sweet
serves: 10
minutes: {prep: 50, cook: 175, wait: 1020}
equipment: [فرن, قالب 26 سم]
picture: tart golden
steps:
- do: ننقع القمح في الماء 12 ساعة.
  group: للحشوة
  add: [wheat 110 g (مقشور), water]
  wait: 720
  skill: [soak]
- do: نسلقه في ماء وفير على نار هادئة 75 دقيقة والقدر نصف مغطى، ثم نصفيه.
  timer: 75
  skill: [boil]
  cue: تتفتح الحبات.
- do: نطهوه مع الحليب على نار هادئة 20 دقيقة مع التحريك، ونفرده في طبق حتى يفتر، ثم نخلطه بالريكوتا والسكر والبيض وماء الزهر والفواكه المسكرة.
  add: [milk 220 ml, ricotta 350 g, sugar 220 g, egg 3, orange-blossom-water 1.5 tbsp, candied-fruit 60 g]
  timer: 20
  cue: يتشرب القمح الحليب.
- do: نفرك الدقيق بالزبدة والسكر ونجمعه بالبيض، ونبرّده في الثلاجة ساعة.
  group: للعجين
  add: [flour 330 g, butter 150 g (باردة), sugar 110 g, egg 2]
  wait: 60
  skill: [rub-in]
- do: نفرد ثلثيه بسمك 4 مم ونبطن بهما القالب، ونصب الحشوة ونشبك فوقها شرائط من الباقي.
  skill: [roll-dough]
- do: نخبزها في فرن مسخّن مسبقًا على 170 درجة 75 دقيقة.
  timer: 75
  skill: [bake]
  cue: يصير وجهها بلون العنبر.
- do: نتركها تفتر، ونبرّدها 4 ساعات قبل تقطيعها.
  wait: 240
