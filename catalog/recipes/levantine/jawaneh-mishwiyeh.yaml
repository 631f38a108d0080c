title: أجنحة دجاج مشوية
aliases: [أجنحة مشوية, جوانح مشوية, جوانح بالثوم والكزبرة, أجنحة فراخ في الفرن, أجنحة بالفرن, Grilled Chicken Wings]
about: جوانح تُشوى حتى يقرمش جلدها، ثم تُقلَّب بالثوم والكزبرة والليمون.
course: main
serves: 4
minutes: {prep: 15, cook: 45, wait: 60}
equipment: [فرن, صينية بشبك]
picture: grill golden
steps:
- do: نتبّل الأجنحة بالزيت والخل والبابريكا والبهارات والملح، ونتركها في الثلاجة ساعة.
  add: [chicken-wing 1.2 kg, olive-oil 2 tbsp, vinegar 1 tbsp, paprika 2 tsp, seven-spice 1 tsp, salt 1.25 tsp]
  wait: 60
  skill: [marinate]
- do: نصفّها متباعدة على الشبك ونشويها في فرن مسخّن على 220 درجة 40 دقيقة، ونقلبها مرة.
  timer: 40
  skill: [roast]
  cue: يتحمر الجلد وتبلغ 74 درجة قرب العظم.
- do: نقلّب الثوم والكزبرة الخضراء في الزيت على نار متوسطة دقيقة.
  add: [garlic 5 (مهروس), cilantro 0.5 (مفرومة), olive-oil 2 tbsp]
  timer: 1
  skill: [saute]
  cue: تفوح رائحة الثوم ولا يسمرّ.
- do: نطفئ النار ونضيف عصير الليمون، ونقلّب الأجنحة في الخليط وهي ساخنة.
  add: [lemon-juice 3 tbsp]
