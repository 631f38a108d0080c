title: كرنتيكا وهرانية
aliases: [قرنطيطة, كارانتيكا, Karantika]
about: صينية طرية من دقيق الحمص تُباع في وهران ساخنة بالكمون والهريسة.
course: side
serves: 6
minutes: {prep: 10, cook: 45, wait: 60}
equipment: [فرن, خلاط]
picture: tray-bake golden square
steps:
- do: نخلط دقيق الحمص والماء والزيت والملح بالخلاط، ونتركه 60 دقيقة.
  add: [chickpea-flour 250 g, water 1 l, vegetable-oil 80 ml, salt 1.5 tsp]
  wait: 60
  skill: [blend]
- do: نخفق فيه البيض ونصبه في صينية مدهونة بالزيت بارتفاع 3 سم.
  add: [egg 1 optional, vegetable-oil 1 tbsp]
- do: نخبزه في فرن مسخّن على 220 درجة 45 دقيقة.
  timer: 45
  skill: [bake]
  cue: يتبقع وجهه بالبني ويبقى قلبه طريًا.
- do: نرش الكمون ونقدّمه مع الهريسة.
  add: [cumin 2 tsp, harissa 1 tbsp optional]
