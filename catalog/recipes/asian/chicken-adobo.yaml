title: أدوبو الدجاج الفلبيني
aliases: [ادوبو, دجاج فلبيني بالخل, Chicken Adobo]
about: أشهر أطباق الفلبين، بدأ طريقةً لحفظ اللحم بالخل في الحر.
course: main
serves: 4
minutes: {prep: 10, cook: 48}
picture: stew dark
steps:
- do: نحمّر الدجاج في الزيت 4 دقائق لكل وجه، ونضيف الثوم في آخرها.
  add: [chicken-thigh 1 kg, vegetable-oil 1 tbsp, garlic 10 (مدقوق)]
  timer: 4
  skill: [brown]
  cue: يصير الجلد ذهبيًا.
- do: نضيف الخل وصلصة الصويا والماء والغار والفلفل الأسود والسكر، ونطهو مغطى على نار هادئة 30 دقيقة.
  add: [vinegar 90 ml, soy-sauce 75 ml or coconut-aminos, water 220 ml, bay-leaf 3, black-peppercorn 2 tsp, sugar 2 tsp]
  timer: 30
  skill: [stew]
  cue: ينفصل عن العظم.
- do: نكشف القدر 10 دقائق، ونقدمه مع الأرز المطبوخ.
  add: [cooked-rice 600 g optional]
  timer: 10
  skill: [reduce]
  cue: تقل الصلصة وتلمع.
