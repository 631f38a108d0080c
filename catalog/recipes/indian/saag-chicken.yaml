title: دجاج بالسبانخ الهندي
aliases: [دجاج ساغ, بالاك تشكن, Saag Chicken]
about: كاري بنجابي شتوي، تُضاف سبانخه المهروسة في الآخر لتبقى خضراء.
course: main
serves: 4
minutes: {prep: 20, cook: 40}
equipment: [خلاط]
picture: curry green
steps:
- do: نغمر السبانخ في ماء يغلي دقيقتين، ثم نبرّدها بماء بارد ونطحنها مع الفلفل الأخضر.
  add: [spinach 500 g, green-chili 2]
  timer: 2
  skill: [blanch, blend]
  cue: تذبل ويبقى لونها زاهيًا.
- do: نشوّح البصل والكمون في الزيت 8 دقائق، ثم نضيف الثوم والزنجبيل.
  add: [onion 2 (مفروم), cumin-seed 1 tsp, vegetable-oil 3 tbsp, garlic 6 (مفروم), ginger 20 g (مبشور)]
  timer: 8
  skill: [saute]
  cue: يشقرّ البصل.
- do: نضيف الدجاج والطماطم والبهارات والملح ونقلّب، ثم نغطي على نار متوسطة هادئة 20 دقيقة.
  add: [chicken-thigh 700 g (قطع بلا عظم), tomato 2 (مفرومة), coriander 2 tsp, garam-masala 1 tsp, salt 1.5 tsp]
  timer: 20
  skill: [simmer]
  cue: لا أثر للون الوردي داخل القطع.
- do: نضيف السبانخ ونطهو دون غطاء 6 دقائق، ثم نقلّب الكريمة.
  add: [cooking-cream 3 tbsp optional]
  timer: 6
  cue: تتجانس الصلصة ولا يسيل منها ماء.
