title: مطازيز
aliases: [مطازيز القصيم, Mataziz]
about: أقراص بر صغيرة أسمك من المرقوق، تُطبخ في مرق اللحم في القصيم.
course: main
labels: [classic]
serves: 6
minutes: {prep: 35, cook: 125, wait: 30}
picture: stew red disc
steps:
- do: نعجن الدقيق والملح والماء عجينة متماسكة ونريحها 30 دقيقة.
  group: للعجين
  add: [whole-wheat-flour 350 g, salt 0.75 tsp, water 210 ml]
  wait: 30
  skill: [knead]
- do: نحمّر اللحم والبصل في الزيت 10 دقائق.
  group: للمرق
  add: [bone-in-lamb 900 g, onion 2 (مفروم), vegetable-oil 3 tbsp]
  timer: 10
  skill: [brown]
  cue: يتحمر اللحم.
- do: نضيف الطماطم ومعجونها والبهارات واللومي والملح والماء، ونطهو تحت الغطاء على نار هادئة 75 دقيقة.
  add: [tomato 3 (مبشورة), tomato-paste 2 tbsp, gulf-spice 1 tbsp, dried-lime 2, salt 2.5 tsp, water 2.25 l]
  timer: 75
  skill: [simmer]
  cue: يطرى اللحم.
- do: نفرد العجين بسمك 3 مليمترات ونقطعه دوائر بفنجان.
  skill: [roll-dough]
- do: نضيف القرع واللوبيا الطويلة، ونسقط الأقراص واحدًا واحدًا، ونطهو على نار هادئة 35 دقيقة وننثر حبة البركة.
  add: [bottle-gourd 400 g (قطع كبيرة), long-bean 150 g (قطع بطول الإصبع), nigella 1 tsp]
  timer: 35
  skill: [simmer]
  cue: تنضج الأقراص ويثخن المرق.
