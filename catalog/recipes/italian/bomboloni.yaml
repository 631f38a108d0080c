title: بومبولوني
aliases: [دونات إيطالي بالكريمة, Bomboloni]
about: كرات توسكانا المقلية بلا ثقب، تُباع دافئة على الشواطئ.
course: sweet
serves: 10
minutes: {prep: 45, cook: 30, wait: 180}
equipment: [كيس حلواني]
picture: fried-sweet golden disc
steps:
- do: نعجن الدقيق والحليب والبيض والسكر والخميرة والملح، ثم ندخل الزبدة، ونخمّرها ساعتين.
  group: للعجين
  add: [bread-flour 400 g, milk 170 ml or soy-milk, egg 2, sugar 50 g, yeast 2 tsp, salt 0.75 tsp, butter 60 g or vegan-butter]
  wait: 120
  skill: [knead, proof]
- do: نفردها بسمك 1.5 سم ونقطعها دوائر، ونغطيها ساعة.
  wait: 60
- do: في بداية اختمار الدوائر نخفق الصفار والسكر والنشا والفانيليا مع الحليب، ونحرك على نار متوسطة 7 دقائق.
  group: للحشوة
  add: [egg-yolk 3, sugar 80 g, cornstarch 30 g, vanilla 1 tsp, milk 380 ml or soy-milk]
  timer: 7
  skill: [custard]
  cue: يثخن وتظهر فقاعة.
- do: نفرد الحشو في طبق واسع، ونبرّده مغطى في الثلاجة 45 دقيقة ريثما تختمر الدوائر.
  wait: 45
- do: نقلي الدوائر في زيت غزير حرارته 170 درجة 3 دقائق لكل وجه، وندحرجها في السكر ونحشوها من جانبها.
  group: للقلي
  add: [vegetable-oil, sugar 80 g]
  timer: 3
  skill: [deep-fry]
  cue: تتحمر ويبقى حولها حزام فاتح.
