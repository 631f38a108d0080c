title: دجاج تكا ماسالا
aliases: [تكا مسالا, تشكن تكا مسالا, Chicken Tikka Masala]
about: قطع دجاج مشوية في صلصة بصل وطماطم متبّلة، ذاع صيتها في المطاعم الهندية في بريطانيا.
course: main
serves: 4
minutes: {prep: 25, cook: 45, wait: 120}
equipment: [فرن]
picture: curry red
steps:
- do: نتبّل الدجاج بالزبادي وبهارات التندوري وعصير الليمون والملح، ونبرّده ساعتين.
  group: للدجاج
  add: [chicken-breast 700 g (مكعبات), yogurt 150 g or coconut-yogurt, tandoori-masala 1.5 tbsp, lemon-juice 1 tbsp, salt 1 tsp]
  wait: 120
  skill: [marinate]
- do: نفرد القطع في صينية تحت شواية الفرن الساخنة 10 دقائق، ونقلبها مرة.
  timer: 10
  skill: [broil]
  cue: تتحمّر الحواف بشدة.
- do: نشوّح البصل في الزيت على نار متوسطة 10 دقائق، ونضيف في آخرها معجون الزنجبيل والثوم.
  group: للصلصة
  add: [onion 2 (مفروم ناعمًا), vegetable-oil 3 tbsp, ginger-garlic-paste 2 tbsp]
  timer: 10
  skill: [saute]
  cue: يصير البصل ذهبيًا.
- do: نضيف البهارات والطماطم المصفاة والملح، ونسبّك 12 دقيقة.
  add: [coriander 2 tsp, cumin 1 tsp, kashmiri-chili 2 tsp, garam-masala 1 tsp, passata 400 g, salt 0.75 tsp]
  timer: 12
  skill: [reduce]
  cue: يظهر الزيت على الأطراف.
- do: نضيف الدجاج والماء والكريمة ونطهو على نار هادئة 8 دقائق، ثم ننثر الكزبرة الخضراء.
  add: [water 0.75 cup, cooking-cream 120 ml or coconut-cream, cilantro 15 g]
  timer: 8
  skill: [simmer]
  cue: لا أثر للون الوردي في أكبر قطعة.
