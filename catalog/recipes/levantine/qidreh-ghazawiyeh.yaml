title: قدرة غزاوية
aliases: [قدرة غزة بالثوم, Gazan Qidreh]
about: تُطبخ في جرة فخار تُسد فوهتها، وتتميز برؤوس الثوم الكاملة وكثرة التوابل.
course: main
serves: 6
minutes: {prep: 30, cook: 140, wait: 20}
equipment: [فرن, قدر فخار]
picture: rice-platter yellow
steps:
- do: نحمّر اللحم والبصل في زيت الزيتون 10 دقائق.
  add: [stewing-beef 900 g, onion 3 (مفروم), olive-oil 5 tbsp]
  timer: 10
  skill: [brown]
  cue: يتحمر اللحم.
- do: نضيف الماء والهيل والملح، ونطهو مغطى على نار هادئة 80 دقيقة.
  add: [water 1.4 l, cardamom 10, salt 1.5 tsp]
  timer: 80
  skill: [simmer]
  cue: يطرى اللحم.
- do: ننقع الأرز 20 دقيقة، ثم نصفيه ونخلطه بالحمص والثوم بقشره والبهارات والملح.
  add: [rice 600 g, cooked-chickpea 240 g, garlic 30, turmeric 2 tsp, allspice 2 tsp, cumin 1 tsp, nutmeg 0.5 tsp, chili-powder 0.5 tsp, salt 1.25 tsp]
  wait: 20
  skill: [soak]
- do: نضع الجميع في الفخار ونصبّ من مرق اللحم الساخن ما يعلو الأرز بعرض إصبع، ونسدّه بورق الألمنيوم ونخبزه في الفرن على 190 درجة 50 دقيقة.
  add: [foil]
  timer: 50
  skill: [sealed-roast]
  cue: يجف السائل ويطرى الثوم.
