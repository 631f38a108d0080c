title: خلطة بهارات الكبسة
aliases: [بهارات كبسة منزلية, أبازير الكبسة, Kabsa Spice Mix]
about: يميزها اللومي والهيل، وتكفي ملعقة كبيرة منها قدرًا لأربعة.
course: sauce
labels: [classic]
serves: 36
minutes: {prep: 10, cook: 4, wait: 15}
equipment: [مطحنة بهارات]
picture: sauce brown
steps:
- do: نكسر اللومي وننزع بذوره لأنها مرة.
  add: [dried-lime 3]
- do: نحمّص الكزبرة والكمون والهيل والفلفل الأسود والقرنفل والقرفة والغار على نار هادئة 4 دقائق.
  add: [coriander-seed 3 tbsp, cumin-seed 2 tbsp, cardamom 2 tbsp, black-peppercorn 1.5 tbsp, clove 1 tsp, cinnamon-stick 2, bay-leaf 4]
  timer: 4
  skill: [toast]
  cue: تفوح دون أن تسود.
- do: نبرّدها 15 دقيقة، ثم نطحنها مع اللومي والكركم.
  add: [turmeric 1 tbsp]
  wait: 15
  skill: [blend]
