title: بسبوسة الذرة
aliases: [بسبوسة دقيق الذرة, هريسة الذرة, بسبوسة بدون غلوتين وبيض, بسبوسة بدون جلوتين, بسبوسة بدون سميد, Gluten-Free Eggless Corn Basbousa]
about: بسبوسة من دقيق الذرة الأصفر المحبّب. تُنقع قبل الخبز لتلين حباتها.
course: sweet
labels: [ramadan]
serves: 12
minutes: {prep: 15, cook: 38, wait: 90}
equipment: [فرن, صينية دائرية 26 سم]
picture: tray-sweet yellow diamond
steps:
- do: نغلي السكر والماء وعصير الليمون على نار متوسطة 8 دقائق، ونضع القطر جانبًا.
  group: للقطر
  add: [sugar 250 g, water 200 ml, lemon-juice 2 tsp]
  timer: 8
  cue: يصير شرابًا خفيفًا صافيًا.
- do: نفرك دقيق الذرة وجوز الهند والسكر والملح بالسمن حتى تتغلف الحبات.
  group: للبسبوسة
  add: [cornmeal 280 g (متوسط الخشونة), desiccated-coconut 60 g, sugar 90 g, salt pinch, ghee 100 g or coconut-oil (ذائب)]
- do: نضيف الزبادي والماء، ونغطي الخليط 30 دقيقة، ونسخّن الفرن على 180 درجة.
  add: [yogurt 240 g or coconut-yogurt or soy-yogurt, water 80 ml (دافئ)]
  wait: 30
- do: نقلّب فيه البيكنج باودر، وندهن الصينية بالزيت، ونبسطه فيها بيد مبللة.
  add: [gluten-free-baking-powder 2 tsp, vegetable-oil 2 tsp]
- do: نخبزها على 180 درجة 30 دقيقة.
  timer: 30
  skill: [bake]
  cue: تحمرّ الحواف ويتماسك الوسط.
- do: نسقيها ساخنة بالقطر الفاتر، ونغطيها ساعة ثم نقطعها معيّنات.
  wait: 60
