title: عيش شمسي
aliases: [خبز شمسي صعيدي, Eish Shamsi]
about: رغيف الصعيد السميك، يختمر في الشمس على أقراص من الطين وتُشق حوافه قرونًا.
course: bread
serves: 8
minutes: {prep: 35, cook: 28, wait: 270}
equipment: [فرن]
picture: loaf golden
steps:
- do: نعجن الدقيق ودقيق القمح الكامل والخميرة الطبيعية والملح بالماء حتى يمط العجين.
  add: [flour 550 g, whole-wheat-flour 150 g, sourdough-starter 180 g (نشطة), salt 2 tsp, water 450 ml]
  skill: [knead]
- do: نغطيه في مكان دافئ ساعتين.
  wait: 120
  skill: [proof]
- do: نقسمه أقراصًا سميكة على النخالة، ونتركها تحت قماش خفيف في الشمس أو الدفء 150 دقيقة، ونقلبها في منتصفها.
  add: [bran 0.75 cup]
  wait: 150
  skill: [shape-dough]
- do: نشق حواف كل قرص بإبرة، ونخبزه في فرن مسخّن مسبقًا على 230 درجة 28 دقيقة.
  timer: 28
  skill: [bake]
  cue: يتحمر ويرن أجوف عند النقر.
