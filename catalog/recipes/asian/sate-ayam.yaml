title: ساتيه الدجاج
aliases: [ساتي, ساتاي, ساتيه جاوي, Chicken Satay]
about: أسياخ جزيرة مادورا الصغيرة، تُشوى على الفحم وتُغمر بصلصة الفول السوداني.
course: main
serves: 4
minutes: {prep: 30, cook: 18, wait: 30}
equipment: [شواية, خلاط]
picture: skewers brown
steps:
- do: نتبل الدجاج بصلصة الصويا الحلوة والكزبرة المطحونة والملح في الثلاجة 30 دقيقة، ثم نشكه في أعواد شواء مبللة.
  add: [chicken-thigh 700 g (مكعبات صغيرة بلا عظم), sweet-soy-sauce 3 tbsp or coconut-aminos, coriander 2 tsp, salt 0.5 tsp, skewer 20]
  wait: 30
  skill: [marinate, skewer]
- do: نطحن الفول السوداني والثوم والفلفل الأحمر وسكر النخيل والملح والماء، ونطهوها على نار هادئة مع التحريك 8 دقائق.
  group: للصلصة
  add: [peanut 150 g or sunflower-seed (محمص), garlic 3, red-chili 2, palm-sugar 2 tbsp, salt 0.5 tsp, water 300 ml]
  timer: 8
  cue: تثخن ويظهر دهنها.
- do: نشوي الأسياخ على جمر قوي 4 دقائق لكل وجه.
  timer: 4
  skill: [grill]
  cue: لا أثر للون الوردي.
- do: نغطيها بالصلصة ونعصر الليمون الأخضر.
  add: [lime 1]
