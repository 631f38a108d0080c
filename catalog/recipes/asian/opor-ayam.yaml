title: أوبور الدجاج
aliases: [أوبور أيام, دجاج العيد الإندونيسي, Opor Ayam]
about: دجاج أبيض غير حار، لا يغيب عن صباح عيد الفطر في جاوة.
course: main
serves: 4
minutes: {prep: 20, cook: 48}
equipment: [خلاط]
picture: curry cream
steps:
- do: نطحن الشالوت والثوم والخولنجان وجوز الشمع والبهارات.
  add: [shallot 7, garlic 4, galangal 20 g, candlenut 4 optional, coriander 1 tbsp, cumin 0.5 tsp, white-pepper 0.5 tsp]
  skill: [blend]
- do: نشوّح المعجون في الزيت مع عشبة الليمون وورق الليمون 6 دقائق.
  add: [vegetable-oil 2 tbsp, lemongrass 2, lime-leaf 3]
  timer: 6
  skill: [saute]
  cue: يفوح دون أن يسمر.
- do: نضيف الدجاج والماء والملح والسكر ونطهو مغطى على نار هادئة 30 دقيقة.
  add: [chicken-pieces 1 kg, water 450 ml, salt 1.75 tsp, sugar 2 tsp]
  timer: 30
  skill: [stew]
  cue: العصارة صافية.
- do: نصب حليب جوز الهند ونحرّك على نار هادئة 10 دقائق.
  add: [coconut-milk 350 ml]
  timer: 10
  cue: تثقل الصلصة والدجاج ينفصل عن العظم.
