title: ملاح رجلة
aliases: [رجلة سودانية, طبيخ رجلة باللحم, Mullah Rijla]
about: رجلة مطبوخة باللحم يثخّنها العدس الأحمر، من طبيخ الغداء السوداني.
course: main
serves: 4
minutes: {prep: 20, cook: 90}
picture: stew green
steps:
- do: نحمّر البصل واللحم في الزيت 10 دقائق.
  add: [onion 2 (مفروم), lamb 400 g (قطع صغيرة), vegetable-oil 3 tbsp]
  timer: 10
  cue: يصير البصل ذهبيًا.
- do: نضيف معجون الطماطم والماء والملح ونغطيه على نار هادئة 50 دقيقة.
  add: [tomato-paste 2 tbsp, water 1 l, salt 1.5 tsp]
  timer: 50
  skill: [stew]
  cue: يقارب اللحم النضج.
- do: نضيف العدس والرجلة ونطبخها نصف مغطاة 25 دقيقة ونحرّك القاع.
  add: [red-lentil 100 g, purslane 3 (مفرومة)]
  timer: 25
  cue: يذوب العدس.
- do: نضيف الثوم والشبت والكزبرة ونغليها 3 دقائق.
  add: [garlic 4, dill 0.25, coriander 1 tsp]
  timer: 3
  cue: تفوح رائحتها.
