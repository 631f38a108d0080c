title: بان كوون
aliases: [رقائق الأرز الفيتنامية المحشوة, Banh Cuon]
about: فطور شمال فيتنام، رقائق أرز طرية تكاد تشف عن حشوتها.
course: breakfast
serves: 4
minutes: {prep: 40, cook: 28, wait: 30}
picture: rolls white finger
steps:
- do: نخفق دقيق الأرز ونشا التابيوكا والماء والملح، وننقع فطر أذن الخشب وحده، ونتركهما 30 دقيقة.
  add: [rice-flour 130 g, tapioca-starch 90 g, water 620 ml, salt 0.25 tsp, wood-ear 10 g]
  wait: 30
- do: نشوّح الشالوت والدجاج المفروم والفطر مفرومًا في الزيت مع صلصة السمك 7 دقائق.
  add: [shallot 3 (مفروم), minced-chicken 280 g, vegetable-oil 1 tbsp, fish-sauce 1 tbsp or salt 0.5 tsp]
  timer: 7
  skill: [saute]
  cue: لا أثر للون الوردي.
- do: نمسح مقلاة غير لاصقة بالزيت، ونحرّك الخليط ونصب منه طبقة رقيقة جدًا ونغطيها على نار متوسطة دقيقة.
  add: [vegetable-oil 2 tbsp]
  timer: 1
  skill: [thin-batter]
  cue: تشف دون أن تتحمر.
- do: نقلبها على صينية مدهونة بالزيت ونحشوها ونلفها، ونكرر، ثم ننثر الكزبرة الخضراء.
  add: [cilantro 0.25, vegetable-oil 1 tsp]
- do: نذيب السكر في الماء الدافئ، ونضيف صلصة السمك وعصير الليمون الأخضر والثوم والفلفل الحار، ونقدمها مع اللفائف للغمس.
  group: لصلصة الغمس
  add: [sugar 2 tbsp, water 120 ml, fish-sauce 2 tbsp or salt 0.75 tsp, lime-juice 2 tbsp, garlic 1 (مفروم), red-chili 1 optional (حلقات)]
