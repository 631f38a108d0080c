title: جيلاتو ستراتشاتيلا
aliases: [آيس كريم الحليب برقائق الشوكولاتة, Stracciatella Gelato]
about: ابتُكر في بيرغامو سنة 1961، وتتكسر الشوكولاتة فيه رقائق حين تلمس برودته.
course: sweet
serves: 6
minutes: {prep: 15, cook: 10, wait: 450}
equipment: [آلة آيس كريم]
picture: ice-cream white
steps:
- do: نخفق السكر وحليب البودرة والنشا في الحليب، ونحرك على نار متوسطة 7 دقائق.
  add: [sugar 140 g, milk-powder 30 g, cornstarch 12 g, milk 500 ml]
  timer: 7
  skill: [thicken]
  cue: يثقل قليلًا.
- do: نضيف الكريمة ونبرّده 4 ساعات.
  add: [whipping-cream 220 ml]
  wait: 240
- do: نديره في الآلة 30 دقيقة، ونصب الشوكولاتة خيطًا رفيعًا في آخرها.
  add: [dark-chocolate 90 g (مذابة وفاترة)]
  wait: 30
- do: نجمّده في علبة 3 ساعات.
  wait: 180
  skill: [set]
