title: دقة القمح الغزاوية
aliases: [دقة غزة الناشفة, Gazan Duqqa]
about: غموس غزة بدل الزعتر، قمح وعدس محمصان يُطحنان مع السماق والتوابل.
course: sauce
serves: 20
minutes: {prep: 15, cook: 22, wait: 20}
equipment: [مطحنة بهارات]
picture: dip brown
steps:
- do: نحمّص القمح والعدس على نار متوسطة 18 دقيقة مع التحريك.
  add: [wheat 250 g, brown-lentil 60 g]
  timer: 18
  skill: [toast]
  cue: يسمرّ الحب ويطقطق.
- do: نضيف الكزبرة الحب والكمون والكراوية ونقلّب 3 دقائق.
  add: [coriander-seed 2 tbsp, cumin-seed 2 tbsp, caraway 1 tbsp]
  timer: 3
  cue: تفوح رائحتها.
- do: نتركها تبرد 20 دقيقة، ثم نطحنها ناعمًا مع السماق والشطة والملح.
  add: [sumac 4 tbsp, chili-powder 2 tsp, salt 2 tsp]
  wait: 20
  skill: [blend]
- do: نخلطها بالسمسم، وتؤكل مع زيت الزيتون.
  add: [sesame 70 g optional (محمص), olive-oil optional]
