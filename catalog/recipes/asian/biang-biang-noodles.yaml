title: نودلز بيانغ بيانغ
aliases: [نودلز صينية عريضة, Biang Biang Noodles]
about: شرائط عريضة من شيآن، اسمها صوت ارتطام العجين بالطاولة.
course: main
serves: 3
minutes: {prep: 40, cook: 10, wait: 90}
picture: noodles red
steps:
- do: نعجن الدقيق والماء والملح حتى تنعم العجينة، ونقسمها أصابع مدهونة بالزيت ونغطيها 90 دقيقة.
  add: [flour 360 g, water 185 ml, salt 0.5 tsp, vegetable-oil 1 tbsp]
  wait: 90
  skill: [knead]
- do: نبسط كل إصبع ونحز وسطه طولًا، ثم نمطه ونضربه بالطاولة حتى يطول، ونشقه عند الحز.
  skill: [stretch-dough]
- do: نسلق الشرائط مع البوك تشوي دقيقتين ونوزعها في الأطباق.
  add: [bok-choy 2 (مشقوق طولًا)]
  timer: 2
  skill: [boil-pasta]
  cue: تطفو ولا يبقى قلبها نيئًا.
- do: نكوّم فوقها الثوم والبصل الأخضر والفلفل المجروش، ونسخّن الزيت دقيقتين ونصبه عليها.
  add: [garlic 4 (مفروم), green-onion 2, chili-flakes 1 tbsp, vegetable-oil 5 tbsp]
  timer: 2
  skill: [tasha]
  cue: يفور الفلفل ويفوح.
- do: نقلّبها بصلصة الصويا والخل الأسود.
  add: [soy-sauce 2 tbsp or coconut-aminos, black-vinegar 2 tbsp or rice-vinegar]
