title: ثومية لبنانية
aliases: [ثومية, كريم الثوم, توم, صوص الثوم, Toum]
about: كريم ثوم أبيض يتماسك بالزيت والليمون وحدهما، ويرافق الدجاج المشوي.
course: sauce
labels: [classic]
serves: 12
minutes: {prep: 20, wait: 60}
equipment: [محضّرة طعام]
picture: sauce white
steps:
- do: ننزع قلب الثوم الأخضر، ونطحنه مع الملح حتى ينعم تمامًا.
  add: [garlic 70 g, salt 1 tsp]
  skill: [blend]
- do: نصبّ ربع الزيت خيطًا رفيعًا جدًا والمحضّرة تدور، حتى يبدأ الخليط يتماسك.
  add: [sunflower-oil 360 ml]
  skill: [emulsify]
- do: نتابع بالتناوب بين بقية الزيت وقطرات من عصير الليمون والماء المثلج، حتى يصير أبيض منفوشًا.
  add: [lemon-juice 3 tbsp, water 2 tbsp]
- do: نبرّدها في علبة محكمة ساعة لتهدأ حدتها.
  wait: 60
