title: غادو غادو
aliases: [جادو جادو, قادو قادو, سلطة جاوية بالفول السوداني, Gado Gado]
about: سلطة جاكرتا من خضار مسلوقة، تكفي وجبة بصلصتها الثقيلة.
course: salad
serves: 4
minutes: {prep: 25, cook: 25}
equipment: [خلاط]
picture: salad brown
steps:
- do: نسلق البطاطس 15 دقيقة، ونضيف الفاصوليا الخضراء في منتصفها والملفوف في آخرها.
  add: [potato 2 (مكعبات), green-bean 200 g, cabbage 200 g (شرائط عريضة)]
  timer: 15
  skill: [boil]
  cue: تلين البطاطس.
- do: نقلي التوفو في الزيت 4 دقائق لكل وجه.
  add: [tofu 200 g optional, vegetable-oil 2 tbsp]
  timer: 4
  skill: [pan-fry]
  cue: يصير ذهبيًا.
- do: نطحن الفول السوداني والثوم والفلفل الأحمر وسكر النخيل والملح مع الماء الساخن وعصير الليمون الأخضر.
  add: [peanut 180 g or sunflower-seed (محمص), garlic 2, red-chili 2, palm-sugar 40 g, salt 1 tsp, water 230 ml, lime-juice 2 tbsp]
  skill: [blend]
- do: نرتب الخضار والتوفو والخيار والبيض المسلوق ونغطيها بالصلصة.
  add: [cucumber 1 (شرائح), boiled-egg 2 optional]
