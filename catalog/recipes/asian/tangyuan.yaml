title: تانغ يوان بالسمسم الأسود
aliases: [كرات الأرز الصينية الحلوة, Tangyuan]
about: كرات عيد الفوانيس، يسيل قلبها الأسود عند أول قضمة.
course: sweet
serves: 5
minutes: {prep: 40, cook: 12, wait: 30}
equipment: [مطحنة]
picture: sweet-bites white ball
steps:
- do: نطحن السمسم الأسود مع السكر ونمزجه بالزبدة، ونكوّره صغيرًا ونجمده 30 دقيقة.
  add: [black-sesame 70 g (محمص), sugar 45 g, butter 40 g or coconut-oil]
  wait: 30
  skill: [shape-balls]
- do: نخلط دقيق الأرز الدبق بثلث الماء مغليًا ثم بباقيه باردًا، ونعجنه حتى ينعم.
  add: [glutinous-rice-flour 180 g, water 145 ml]
  skill: [knead]
- do: نغلف كل كرة بقطعة عجين وندوّرها دون شقوق.
  skill: [stuff]
- do: نغلي الماء بالزنجبيل والسكر البني، ونسلق فيه الكرات 6 دقائق ونقدمها معه.
  add: [water 900 ml, ginger 20 g, brown-sugar 50 g]
  timer: 6
  cue: تطفو وتنتفخ.
