title: كبة حيلة
aliases: [كبيبات حيلة, كبة كذابة, Kibbeh Hileh]
about: كرات برغل بلا لحم تُسلق وتُتبَّل بالثوم ودبس الرمان، من أكلات الساحل السوري.
course: main
serves: 4
minutes: {prep: 30, cook: 25, wait: 20}
picture: dumplings brown ball
steps:
- do: ننقع البرغل في الماء 20 دقيقة.
  add: [fine-bulgur 260 g, water 1.25 cup]
  wait: 20
  skill: [soak]
- do: ندعكه مع الدقيق والكمون والملح حتى يتماسك، ونكوّره بحجم البندقة.
  add: [flour 120 g, cumin 1.5 tsp, salt 1 tsp]
  skill: [knead, shape-balls]
- do: نسلق الكرات في ماء مغلي 12 دقيقة ونصفيها.
  add: [water]
  timer: 12
  skill: [boil]
  cue: تطفو وينضج قلبها.
- do: نقلّب الثوم ومعجون الفلفل في زيت الزيتون دقيقتين.
  add: [garlic 5 (مهروس), pepper-paste 1 tbsp, olive-oil 6 tbsp]
  timer: 2
  skill: [saute]
  cue: تفوح الرائحة.
- do: نقلّب فيه الكرات مع دبس الرمان والبقدونس.
  add: [pomegranate-molasses 3 tbsp, parsley 0.5 (مفروم)]
