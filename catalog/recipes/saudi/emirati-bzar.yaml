title: بزار إماراتي
aliases: [بزار, بهارات إماراتية, Bzar]
about: خلطة تحمّصها كل أسرة وتطحنها قبل رمضان لتكفيها شهورًا.
course: sauce
serves: 48
minutes: {prep: 10, cook: 5, wait: 15}
equipment: [مطحنة بهارات]
picture: sauce brown
steps:
- do: نحمّص الكزبرة والكمون والشمر والفلفل الأسود والقرفة والهيل والفلفل المجفف على نار هادئة 5 دقائق.
  add: [coriander-seed 4 tbsp, cumin-seed 4 tbsp, fennel-seed 2 tbsp, black-peppercorn 2 tbsp, cinnamon-stick 2, cardamom 1 tbsp, dried-chili 3]
  timer: 5
  skill: [toast]
  cue: تفوح رائحتها.
- do: نتركها تبرد 15 دقيقة.
  wait: 15
- do: نطحنها ونخلطها بالكركم والزنجبيل، ونحفظها في برطمان محكم.
  add: [turmeric 2 tbsp, ground-ginger 1 tbsp]
  skill: [blend]
