title: حوائج المرق
aliases: [حوايج, بهارات يمنية, Hawaij]
about: خلطة البيت اليمني للمرق والطبيخ، عمادها الكمون والفلفل الأسود والكركم.
course: sauce
serves: 40
minutes: {prep: 10, cook: 4, wait: 15}
equipment: [مطحنة بهارات]
picture: sauce yellow
steps:
- do: نحمّص الكمون والكزبرة والفلفل الأسود والهيل والقرنفل على نار هادئة 4 دقائق.
  add: [cumin-seed 4 tbsp, coriander-seed 3 tbsp, black-peppercorn 2 tbsp, cardamom 1 tbsp, clove 1 tsp]
  timer: 4
  skill: [toast]
  cue: تفوح دون أن تسود.
- do: نتركها تبرد 15 دقيقة.
  wait: 15
- do: نطحنها ناعمًا ونخلطها بالكركم، ونحفظها في برطمان محكم.
  add: [turmeric 2 tbsp]
  skill: [blend]
