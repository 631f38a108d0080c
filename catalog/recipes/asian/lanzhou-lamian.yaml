title: نودلز لانجو باللحم
aliases: [لاميان, شوربة النودلز الصينية باللحم, Lanzhou Beef Noodle Soup]
about: طبق مسلمي الهوي الأشهر، مرق صاف وفجل أبيض ونودلز تُمط باليد.
course: main
serves: 4
minutes: {prep: 50, cook: 180, wait: 120}
picture: noodle-soup golden
steps:
- do: نغلي اللحم والعظام في الماء ونزيل الرغوة كلها، ونضيف الزنجبيل والبهارات والملح ونطهو بغطاء موارب على أهدأ نار 150 دقيقة.
  group: للمرق
  add: [beef-shank 600 g, bones 700 g, water 3 l, ginger 30 g, star-anise 2, sichuan-pepper 1 tsp, black-cardamom 1, salt 2.5 tsp]
  timer: 150
  skill: [clear-stock]
  cue: اللحم طري والمرق صاف.
- do: في أثناء ذلك نعجن الدقيق والماء والملح طويلًا، ونقطعه أصابع ندهنها بالزيت ونغطيها ساعتين.
  group: للنودلز
  add: [bread-flour 400 g, water 230 ml, salt 0.5 tsp, vegetable-oil 2 tbsp]
  wait: 120
  skill: [knead]
- do: نصفي المرق ونسلق فيه الفجل الأبيض 10 دقائق، ونقطع اللحم رقيقًا.
  add: [daikon 250 g (شرائح)]
  timer: 10
  cue: يشف الفجل.
- do: نمط كل إصبع ونطويه ونمطه حتى يصير خيوطًا، ونسلقها في ماء يغلي دقيقتين.
  timer: 2
  skill: [stretch-dough]
  cue: تطفو الخيوط مطاطية.
- do: نغمرها بالمرق ونضع فوقها اللحم والكزبرة الخضراء وزيت الفلفل الحار.
  add: [cilantro 0.5, chili-oil 2 tbsp optional]
