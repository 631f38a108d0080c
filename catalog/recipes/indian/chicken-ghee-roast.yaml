title: دجاج غي روست
aliases: [دجاج محمر بالسمن الهندي, Chicken Ghee Roast]
about: طبق أحمر حامض من كوندابور قرب مانغالور، يُحمّر معجون فلفله في السمن.
course: main
serves: 4
minutes: {prep: 20, cook: 40, wait: 60}
equipment: [خلاط]
picture: saute red
steps:
- do: نتبّل الدجاج بالزبادي والكركم والملح ونبرّده ساعة.
  add: [chicken-pieces 900 g (صغيرة), yogurt 100 g, turmeric 0.5 tsp, salt 1.75 tsp]
  wait: 60
  skill: [marinate]
- do: نحمّص البهارات الصحيحة على نار هادئة 3 دقائق.
  add: [coriander-seed 1 tbsp, cumin-seed 1 tsp, black-peppercorn 1 tsp, fenugreek-seed 0.25 tsp, dried-chili 4]
  timer: 3
  skill: [toast]
  cue: تفوح رائحتها.
- do: نطحنها مع الفلفل الكشميري والثوم والتمر الهندي والماء.
  add: [kashmiri-chili 1.5 tbsp, garlic 8, tamarind 20 g (بلا بذور), water 0.5 cup]
  skill: [blend]
- do: نطهو الدجاج في ثلث السمن على نار متوسطة 15 دقيقة ثم نرفعه بعصارته.
  add: [ghee 6 tbsp]
  timer: 15
  skill: [brown]
  cue: يتحمّر من كل جانب.
- do: نحمّر المعجون في باقي السمن على نار هادئة 10 دقائق.
  timer: 10
  skill: [bhuna]
  cue: ينفصل السمن عنه.
- do: نعيد الدجاج مع الجاجري وورق الكاري ونقلّب 10 دقائق.
  add: [jaggery 2 tsp, curry-leaf 15]
  timer: 10
  cue: يغلّفه المعجون وتبلغ حرارته 74 درجة.
