title: جيلاتو الفستق
aliases: [آيس كريم بستاشيو إيطالي, Pistachio Gelato]
about: يُصنع في صقلية بالحليب والنشا دون بيض، ولونه الطبيعي أخضر باهت.
course: sweet
serves: 6
minutes: {prep: 20, cook: 8, wait: 450}
equipment: [مطحنة قوية, آلة آيس كريم]
picture: ice-cream green
steps:
- do: نطحن الفستق الحلبي مع الملح حتى يصير معجونًا.
  add: [pistachio 130 g (غير مملح), salt pinch]
  skill: [blend]
- do: نخفق السكر والنشا في الحليب وكريمة الخفق، ونحرك على نار متوسطة 8 دقائق.
  add: [sugar 150 g, cornstarch 20 g, milk 600 ml or oat-milk, whipping-cream 120 ml or coconut-cream]
  timer: 8
  skill: [thicken]
  cue: يغلف الملعقة.
- do: نخلط فيه المعجون ونبرّده 4 ساعات.
  wait: 240
- do: نديره في الآلة 30 دقيقة حتى يتماسك.
  wait: 30
- do: نجمّده في علبة 3 ساعات.
  wait: 180
  skill: [set]
