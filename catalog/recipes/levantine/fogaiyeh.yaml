title: فقاعية غزاوية
aliases: [فقاعية, فقعية, Fogaiyeh]
about: يخنة من غزة تجمع السلق والأرز والحمص، ويحمّضها ليمون كثير.
course: main
serves: 5
minutes: {prep: 15, cook: 115}
picture: stew green
steps:
- do: نحمّر اللحم والبصل في زيت الزيتون 8 دقائق.
  add: [stewing-beef 500 g, onion 1 (مفروم), olive-oil 2 tbsp]
  timer: 8
  skill: [brown]
  cue: يتحمر اللحم.
- do: نضيف الماء والهيل والبهار الحلو، ونغطي القدر ونطهو على نار هادئة 75 دقيقة.
  add: [water 1.75 l, cardamom 4, allspice 1 tsp]
  timer: 75
  skill: [simmer]
  cue: يطرى اللحم.
- do: نضيف الأرز والحمص والسلق والملح، ونطهو 25 دقيقة.
  add: [short-grain-rice 100 g, cooked-chickpea 240 g, chard 600 g (مفروم), salt 2 tsp]
  timer: 25
  skill: [stew]
  cue: يتفتح الأرز.
- do: نحمّر الثوم في زيت الزيتون دقيقتين، ونسكبه في القدر مع عصير الليمون.
  add: [garlic 6 (مهروس), olive-oil 2 tbsp, lemon-juice 120 ml]
  timer: 2
  skill: [tasha]
  cue: يصير الثوم ذهبيًا.
