title: بطاط بالحمر
aliases: [بطاط أبو حمر, بطاطس بالتمر الهندي, Adeni Tamarind Potatoes]
about: بطاطس في صلصة تمر هندي حارة، تُباع في أكواب عند أبواب مدارس عدن.
course: side
labels: [ramadan]
serves: 4
minutes: {prep: 10, cook: 30, wait: 15}
picture: vegetables red
steps:
- do: ننقع التمر الهندي في الماء الساخن 15 دقيقة ثم نمرسه ونصفيه.
  add: [tamarind 60 g, water 1.5 cup]
  wait: 15
  skill: [soak]
- do: نسلق البطاطس في ماء يغمرها 15 دقيقة ونصفيها.
  add: [potato 800 g (مكعبات), water]
  timer: 15
  skill: [boil]
  cue: تلين وتبقى متماسكة.
- do: نقلّب الثوم والفلفل الأحمر والكمون في الزيت دقيقة.
  add: [garlic 4 (مهروس), kashmiri-chili 1 tbsp, cumin 1 tsp, vegetable-oil 2 tbsp]
  timer: 1
  skill: [saute]
  cue: تفوح الرائحة.
- do: نضيف النقيع والملح والبطاطس ونطهو على نار هادئة 12 دقيقة.
  add: [salt 1.5 tsp]
  timer: 12
  skill: [simmer]
  cue: تثخن الصلصة.
