title: فراشيح سيناوي
aliases: [خبز الفراشيح البدوي, Sinai Farasheeh]
about: خبز بدو سيناء، بلا خميرة، يُقلّب بين الذراعين حتى يرق ثم يُلقى على الصاج.
course: bread
serves: 6
minutes: {prep: 35, cook: 12, wait: 45}
equipment: [صاج محدب]
picture: flatbread cream
steps:
- do: نعجن الدقيق ودقيق القمح الكامل والملح بالماء حتى يصير لينًا مرنًا.
  add: [flour 350 g, whole-wheat-flour 150 g, salt 1.5 tsp, water 320 ml]
  skill: [knead]
- do: نقسمه كرات ونريحها مغطاة 45 دقيقة.
  wait: 45
- do: نبسط كل كرة على الدقيق، ثم ننقلها من يد إلى يد حتى تتسع وتشف.
  add: [flour 50 g (للفرد)]
  skill: [stretch-dough]
- do: نخبزها على صاج ساخن جدًا دقيقة واحدة ونقلبها في منتصفها، ثم نطويها في فوطة.
  timer: 1
  skill: [griddle]
  cue: تظهر فقاعات بنية.
