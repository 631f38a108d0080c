title: دجاج كونغ باو
aliases: [كونج باو, دجاج كانغ باو, Kung Pao Chicken]
about: طبق من سيشوان يجمع لسعة الفلفل المجفف وصلصة حامضة حلوة.
course: main
serves: 4
minutes: {prep: 20, cook: 9}
picture: saute brown
steps:
- do: نقلّب الدجاج مع صلصة الصويا والنشا.
  add: [chicken-breast 600 g (مكعبات صغيرة), soy-sauce 1 tbsp or coconut-aminos, cornstarch 1 tbsp]
- do: نخلط في كوب صلصة الصويا والخل الأسود والسكر والنشا والماء.
  add: [soy-sauce 2 tbsp or coconut-aminos, black-vinegar 2 tbsp or rice-vinegar, sugar 1.5 tbsp, cornstarch 1 tsp, water 3 tbsp]
- do: نحرّك الفلفل المجفف وفلفل سيشوان في الزيت الساخن ثواني، ثم نضيف الدجاج ونقلّب على نار قوية 6 دقائق.
  add: [dried-chili 8, sichuan-pepper 1 tsp, vegetable-oil 3 tbsp]
  timer: 6
  skill: [stir-fry]
  cue: لا أثر للون الوردي في الدجاج.
- do: نضيف الثوم والزنجبيل والبصل الأخضر ثم الصلصة ونقلّب دقيقتين، ونختم بالفول السوداني.
  add: [garlic 3 (شرائح), ginger 15 g (شرائح), green-onion 4, peanut 70 g optional (محمص)]
  timer: 2
  cue: تلمع الصلصة وتلتصق بالقطع.
