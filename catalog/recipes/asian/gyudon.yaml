title: غيودون
aliases: [جيودون, أرز ياباني باللحم والبصل, Gyudon]
about: وجبة الموظفين السريعة في اليابان، لحم رقيق وبصل في مرق حلو فوق الأرز.
course: main
serves: 3
minutes: {prep: 10, cook: 14}
picture: rice-bowl brown
steps:
- do: نغلي الداشي وصلصة الصويا والسكر، ونطهو فيها البصل 6 دقائق.
  add: [dashi 250 ml or water, soy-sauce 3 tbsp or coconut-aminos, sugar 2 tbsp, onion 1 (شرائح)]
  timer: 6
  skill: [simmer]
  cue: يشف البصل.
- do: نضيف اللحم شريحة شريحة مع الزنجبيل ونطهو 7 دقائق ونزيل الرغوة.
  add: [beef-steak 400 g (رقيق كالورق), ginger 5 g (مبشور)]
  timer: 7
  skill: [skim]
  cue: يتشرب اللحم ويبقى قليل من المرق.
- do: نغرفه بمرقه فوق الأرز المطبوخ مع الزنجبيل المخلل.
  add: [cooked-rice 600 g (ساخن), pickled-ginger 20 g optional]
