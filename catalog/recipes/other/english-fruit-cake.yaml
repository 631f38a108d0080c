title: إنجلش كيك
aliases: [انجليش كيك, الكيك الإنجليزي, كيكة الفواكه المجففة, كيكة الزبيب, English Fruit Cake]
about: قالب بالزبدة والفاكهة المسكّرة، يُقطع شرائح ويبقى طريًا أيامًا.
course: sweet
serves: 10
minutes: {prep: 20, cook: 70, wait: 60}
equipment: [فرن, مضرب كهربائي, قالب مستطيل 25 سم]
picture: loaf golden
steps:
- do: نقلّب الزبيب والفواكه المسكّرة والجوز في الدقيق كي لا تهبط إلى القاع.
  add: [raisin 80 g, candied-fruit 100 g, walnut 50 g optional, flour 1 tbsp or gluten-free-flour]
- do: نخفق الزبدة مع السكر وبشر البرتقال حتى تبيضّ، ثم نضيف البيض واحدة بعد أخرى.
  add: [butter 170 g or vegan-butter (طرية), sugar 170 g, orange-zest 2 tsp, egg 3]
  skill: [cream-butter]
- do: نضيف الدقيق والبيكنج باودر بالتناوب مع الحليب، ثم نوزع خليط الزبيب في العجين.
  add: [flour 250 g or gluten-free-flour, baking-powder 2 tsp or gluten-free-baking-powder, milk 70 ml or orange-juice]
  skill: [mix-batter]
- do: ننقله إلى القالب المبطّن بورق زبدة، ونخبزه في فرن مسخّن على 165 درجة 70 دقيقة.
  add: [baking-paper]
  timer: 70
  skill: [bake]
  cue: ينشق وجهه بالطول ويخرج العود من الشق جافًا.
- do: نتركه ساعة قبل تقطيعه.
  wait: 60
