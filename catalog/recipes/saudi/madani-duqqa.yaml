title: دقة مدينية
aliases: [دقة المدينة, دقة حجازية, Madinah Duqqa]
about: ملح متبّل حامض يُرش على الزبادي في سفر الإفطار بالمدينة المنورة.
course: sauce
serves: 24
minutes: {prep: 10, cook: 5, wait: 10}
equipment: [مطحنة بهارات]
picture: sauce brown
steps:
- do: نحمّص الكمون والكزبرة والسمسم على نار هادئة 5 دقائق.
  add: [cumin-seed 4 tbsp, coriander-seed 3 tbsp, sesame 2 tbsp optional]
  timer: 5
  skill: [toast]
  cue: تفوح رائحتها.
- do: نتركها تبرد 10 دقائق.
  wait: 10
- do: نطحنها مع النعناع والفلفل الأسود وملح الليمون والملح.
  add: [dried-mint 1 tbsp, black-pepper 1 tsp, citric-acid 1 tsp, salt 2 tsp]
  skill: [blend]
