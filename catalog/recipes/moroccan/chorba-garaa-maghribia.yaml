title: حساء القرعة الحمراء المغربي
aliases: [صوبة الكرعة, Moroccan Pumpkin Soup]
about: عشاء شتوي خفيف من القرع والحمص، يعطّره الزنجبيل والكزبرة.
course: soup
serves: 4
minutes: {prep: 15, cook: 38}
equipment: [خلاط]
picture: soup orange
steps:
- do: نشوّح البصل في زيت الزيتون مع البهارات 5 دقائق.
  add: [onion 1 (مفروم), olive-oil 3 tbsp, ground-ginger 1 tsp, turmeric 0.5 tsp, cinnamon 0.25 tsp]
  timer: 5
  skill: [saute]
  cue: يذبل البصل.
- do: نضيف القرع والجزر والماء والملح ونطهو 25 دقيقة، ثم نطحنها.
  add: [pumpkin 800 g (مكعبات), carrot 1, water 900 ml, salt 1.25 tsp]
  timer: 25
  skill: [simmer, blend]
  cue: ينهرس القرع بالملعقة.
- do: نضيف الحمص والكزبرة الخضراء ونطهو 8 دقائق.
  add: [cooked-chickpea 200 g, cilantro 0.25 (مفرومة)]
  timer: 8
  cue: يسخن الحمص.
