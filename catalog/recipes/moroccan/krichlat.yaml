title: القريشلات
aliases: [كريشلات عاشوراء, Krichlat]
about: بسكويت بحجم الحمصة يُخلط بالفواكه الجافة في ليلة عاشوراء.
course: sweet
serves: 10
minutes: {prep: 30, cook: 20}
equipment: [فرن]
picture: biscuits golden square
steps:
- do: نخلط الدقيق والسكر والسمسم واليانسون والبيكنج باودر والملح، ونفركها بالزبدة والزيت.
  add: [flour 400 g, sugar 100 g, sesame 50 g optional, anise 1 tbsp, baking-powder 2 tsp, salt pinch, butter 80 g or vegan-butter, vegetable-oil 60 ml]
  skill: [rub-in]
- do: نجمعها بماء الزهر والماء عجينة متماسكة.
  add: [orange-blossom-water 3 tbsp, water 70 ml]
- do: نفتلها حبالًا رفيعة ونقصّها قطعًا صغيرة جدًا في صينية.
- do: نخبزها في فرن مسخَّن إلى 180 درجة 20 دقيقة ونهزّ الصينية مرة.
  timer: 20
  skill: [bake]
  cue: تذهّب من كل جانب.
