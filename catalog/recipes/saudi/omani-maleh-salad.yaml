title: سلطة مالح عمانية
aliases: [سلطة مالح, Omani Salted Fish Salad]
about: سمك مملح مفتت مع البصل والليمون والزعتر، يُؤكل صيفًا مع الأرز الأبيض.
course: salad
serves: 4
minutes: {prep: 15, cook: 15, wait: 120}
picture: salad pink
steps:
- do: ننقع السمك في ماء وفير في الثلاجة ساعتين.
  add: [salted-fish 250 g, water]
  wait: 120
  skill: [soak]
- do: نسلقه في ماء جديد 15 دقيقة، ثم نبرّده ونفتته وننزع شوكه.
  timer: 15
  skill: [boil]
  cue: يتفتت بسهولة.
- do: نخلطه بالبصل والطماطم والفلفل الحار والزعتر وعصير الليمون.
  add: [red-onion 2 (شرائح), tomato 2 (مكعبات صغيرة), green-chili 1, dried-thyme 2 tsp, lime-juice 4 tbsp]
  skill: [dress]
