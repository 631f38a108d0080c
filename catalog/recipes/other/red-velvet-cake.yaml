title: كيكة ريد فلفت
aliases: [ريد فيلفت, الكيكة المخملية الحمراء, Red Velvet Cake]
about: كيكة حمراء بقليل من الكاكاو، نعومتها من اللبن الرائب والخل.
course: sweet
serves: 12
minutes: {prep: 35, cook: 30, wait: 120}
equipment: [فرن, خفاقة كهربائية, قالبان قطرهما 20 سم]
picture: cake red
steps:
- do: نخفق البيض والسكر والزيت، ثم اللبن والخل والفانيليا والملون.
  add: [egg 2, sugar 280 g, vegetable-oil 200 ml, buttermilk 240 ml, vinegar 2 tsp, vanilla 2 tsp, food-colouring 2 tsp (أحمر)]
- do: ننخل فوقها الدقيق والكاكاو والبيكربونات والملح ونخلط برفق.
  add: [flour 300 g, cocoa 2 tbsp, baking-soda 1 tsp, salt 0.5 tsp]
- do: ندهن القالبين بالزيت ونوزع فيهما الخليط، ونخبزه في فرن مسخّن على 175 درجة 30 دقيقة.
  add: [vegetable-oil 1 tbsp]
  timer: 30
  cue: يخرج العود نظيفًا.
- do: نبرّدها ساعتين، ونسوّي وجهها ونحتفظ بالفتات.
  wait: 120
- do: نخفق الكريمة الباردة مع الجبن والسكر البودرة حتى تقف، ونحشو بها الكيكة ونغطيها وننثر الفتات.
  add: [whipping-cream 250 ml, cream-cheese 350 g, powdered-sugar 130 g]
  skill: [whip-cream]
