title: دقة مصرية
aliases: [دقة السمسم, دقة السميط, Egyptian Dukkah]
about: خليط محمص يُباع في قراطيس مع السميط والبيض على كورنيش النيل.
course: sauce
serves: 12
minutes: {prep: 10, cook: 9, wait: 15}
picture: sauce brown
steps:
- do: نحمّص السمسم والفول السوداني على نار هادئة 6 دقائق ونرفعهما.
  add: [sesame 80 g, peanut 60 g or sunflower-seed (مقشور)]
  timer: 6
  skill: [toast]
  cue: يصير السمسم ذهبيًا.
- do: نحمّص الكزبرة والكمون 3 دقائق.
  add: [coriander-seed 4 tbsp, cumin-seed 2 tbsp]
  timer: 3
  cue: تفوح رائحتهما.
- do: نتركها تبرد 15 دقيقة، ثم ندقها خشنة مع الحمص المحمص والنعناع والملح.
  add: [roasted-chickpea 40 g, dried-mint 1 tsp, salt 1.5 tsp]
  wait: 15
  skill: [pound]
