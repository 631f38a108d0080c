title: بودي الفلفل والعدس
aliases: [إدلي بودي, دقة هندية, Milagai Podi]
about: مسحوق تاميلي خشن يلقَّب بالبارود، يُخلط بالزيت وتُغمس فيه أقراص الإدلي.
course: sauce
serves: 15
minutes: {prep: 10, cook: 14, wait: 20}
equipment: [مطحنة بهارات]
picture: sauce orange
steps:
- do: نحمّص عدس الأوراد والحمص المجروش على نار هادئة 10 دقائق ونرفعهما.
  add: [urad-dal 90 g, chana-dal 60 g]
  timer: 10
  skill: [toast]
  cue: يصير الحب ذهبيًا غامقًا هشًا وهو ناضج من الداخل.
- do: نحمّص الفلفل المجفف وورق الكاري والسمسم في الزيت 3 دقائق.
  add: [dried-chili 12, curry-leaf 15, sesame 2 tbsp optional, vegetable-oil 1 tsp]
  timer: 3
  cue: يتقصف الورق.
- do: نبرّد الجميع 20 دقيقة، ثم نطحنه خشنًا مع الملح ونحفظه في برطمان جاف.
  add: [salt 1.5 tsp]
  wait: 20
