title: برغل بدفين
aliases: [برغل بالحمص واللحم, مدفونة البرغل, Burghul bi Dfeen]
about: طبق جبلي يُدفن فيه اللحم والحمص والبصل الصغير في البرغل.
course: main
serves: 6
minutes: {prep: 20, cook: 115}
picture: rice-platter brown
steps:
- do: نحمّر اللحم والبصل في السمن 10 دقائق.
  add: [lamb 700 g (قطع), pearl-onion 300 g, ghee 3 tbsp or olive-oil]
  timer: 10
  skill: [brown]
  cue: يتحمران.
- do: نضيف الماء والبهارات والملح، ونطهو مغطى على نار هادئة 80 دقيقة.
  add: [water 1.2 l, cinnamon 1 tsp, caraway 1 tsp, cumin 1 tsp, salt 2.25 tsp]
  timer: 80
  skill: [simmer]
  cue: يطرى اللحم.
- do: نضيف الحمص والبرغل، ونطهو مغطى على نار هادئة 20 دقيقة.
  add: [cooked-chickpea 300 g, bulgur 400 g]
  timer: 20
  cue: يتشرب البرغل السائل كله.
