title: فطائر البطاطس الكورية
aliases: [غامجا جون, Gamjajeon]
about: من جبال كانغوون، لا يمسكها إلا النشا المترسب من ماء البطاطس نفسها.
course: side
serves: 3
minutes: {prep: 15, cook: 14, wait: 10}
picture: pancakes golden disc
steps:
- do: نبشر البطاطس والبصل ناعمًا ونعصرهما في مصفاة فوق وعاء.
  add: [potato 600 g, onion 0.5]
  skill: [grate]
- do: نترك السائل 10 دقائق ثم نسكبه، ونخلط الراسب الأبيض بالبطاطس والملح.
  add: [salt 0.5 tsp]
  wait: 10
- do: نبسطها أقراصًا في الزيت ونزيّنها بالفلفل الحار، ونقليها 3 دقائق لكل وجه.
  add: [vegetable-oil 4 tbsp, green-chili 1 (حلقات)]
  timer: 3
  skill: [pan-fry]
  cue: حوافها مقرمشة ووسطها شفاف.
