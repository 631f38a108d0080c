title: خلطة السبع بهارات
aliases: [بهارات حلبية, بهار مشكل لبناني, Lebanese Seven Spice]
about: خلطة اللحم والأرز في المطبخ الشامي، وعمادها البهار الحلو.
course: sauce
serves: 30
minutes: {prep: 10, cook: 3, wait: 10}
equipment: [مطحنة بهارات]
picture: dip brown
steps:
- do: نحمّص الفلفل الأسود والكزبرة الحب والقرنفل على نار هادئة 3 دقائق.
  add: [black-peppercorn 1 tbsp, coriander-seed 1 tbsp, clove 15]
  timer: 3
  skill: [toast]
  cue: تفوح رائحتها.
- do: نتركها تبرد 10 دقائق ثم نطحنها ناعمًا.
  wait: 10
  skill: [blend]
- do: نخلطها بالبهار الحلو والقرفة والزنجبيل وجوزة الطيب، ونحفظها في وعاء محكم.
  add: [allspice 3 tbsp, cinnamon 1.5 tbsp, ground-ginger 1 tsp, nutmeg 1 tsp]
