title: تارت البيض على طريقة هونغ كونغ
aliases: [ايغ تارت, دان تات, Hong Kong Egg Tarts]
about: وجهه أصفر أملس بلا بقع محروقة، بخلاف قريبه البرتغالي.
course: sweet
serves: 6
minutes: {prep: 30, cook: 25, wait: 30}
equipment: [فرن, قوالب تارت صغيرة]
picture: tart yellow ball
steps:
- do: نفرك الدقيق والسكر البودرة بالزبدة، ونجمعها بصفار البيض والماء، ونبرّدها 30 دقيقة.
  group: للعجين
  add: [flour 200 g, powdered-sugar 35 g, butter 115 g or vegan-butter, egg-yolk 1, water 1 tbsp]
  wait: 30
  skill: [rub-in]
- do: نذيب السكر في الماء الساخن، وحين يبرد نخفقه بالبيض والحليب المبخر والفانيليا ونصفيه.
  group: للحشوة
  add: [sugar 70 g, water 170 ml, egg 3, evaporated-milk 90 ml or coconut-milk, vanilla 0.5 tsp]
- do: نبطّن القوالب بطبقة رقيقة من العجين ونملؤها إلى ما دون الحافة.
  skill: [shape-dough]
- do: نخبزها في الرف السفلي من فرن محمّى على 185 درجة 25 دقيقة، ونوارب الباب إن انتفخت.
  timer: 25
  skill: [bake]
  cue: الحواف ذهبية والوسط متماسك يرتج قليلًا.
