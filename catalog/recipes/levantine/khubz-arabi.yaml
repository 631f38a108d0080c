title: خبز عربي
aliases: [خبز شامي, كماج, خبز لبناني, عيش شامي, Pita Bread]
about: رغيف رقيق تنفخه الحرارة العالية فينفصل طبقتين.
course: bread
labels: [classic]
serves: 8
minutes: {prep: 30, cook: 16, wait: 80}
equipment: [فرن, شوبك]
picture: flatbread cream disc
steps:
- do: نعجن الدقيق والخميرة والسكر والملح بالماء الدافئ حتى تنعم العجينة.
  add: [flour 500 g, yeast 2 tsp, sugar 2 tsp, salt 1.5 tsp, water 310 ml]
  skill: [knead]
- do: نغطيها ونتركها تختمر ساعة.
  wait: 60
  skill: [proof]
- do: نقسمها كرات ونرقّها أقراصًا متساوية، ونريحها مغطاة 20 دقيقة، ونسخّن الفرن بصينيته إلى 260 درجة.
  wait: 20
  skill: [roll-dough]
- do: نخبزها على الصينية الساخنة دفعات، كل دفعة 4 دقائق، ثم نلفها بفوطة.
  timer: 4
  skill: [bake]
  cue: ينتفخ الرغيف كالكرة.
