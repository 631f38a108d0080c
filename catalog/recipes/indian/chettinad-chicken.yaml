title: دجاج شيتيناد
aliases: [دجاج تشيتيناد, Chicken Chettinad]
about: كاري داكن من تاميل نادو، حرارته من الفلفل الأسود المحمّص مع الشمر وجوز الهند.
course: main
serves: 4
minutes: {prep: 20, cook: 50}
equipment: [خلاط]
picture: curry dark
steps:
- do: نحمّص البهارات وجوز الهند في مقلاة جافة على نار هادئة 5 دقائق.
  add: [coriander-seed 2 tbsp, black-peppercorn 2 tsp, fennel-seed 2 tsp, cumin-seed 1 tsp, dried-chili 4, star-anise 1, desiccated-coconut 40 g]
  timer: 5
  skill: [toast]
  cue: يصير جوز الهند ذهبيًا.
- do: نطحنها مع الماء معجونًا ناعمًا.
  add: [water 0.5 cup]
  skill: [blend]
- do: نشوّح البصل وورق الكاري ومعجون الزنجبيل والثوم في الزيت 8 دقائق.
  add: [onion 2 (مفروم), curry-leaf 15, ginger-garlic-paste 2 tbsp, vegetable-oil 4 tbsp]
  timer: 8
  skill: [saute]
  cue: يشقرّ البصل.
- do: نضيف الدجاج والطماطم والكركم والملح ونقلّب على نار عالية 8 دقائق.
  add: [chicken-pieces 1 kg, tomato 2 (مفرومة), turmeric 0.5 tsp, salt 2 tsp]
  timer: 8
  cue: تذوب الطماطم.
- do: نضيف المعجون والماء، ونطهو مغطى على نار هادئة 25 دقيقة.
  add: [water 1 cup]
  timer: 25
  skill: [simmer]
  cue: تثخن الصلصة ولا أثر للون الوردي عند العظم.
