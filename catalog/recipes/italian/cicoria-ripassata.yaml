title: هندباء روما بالثوم والشطة
aliases: [هندبة إيطالية, Cicoria Ripassata]
about: تُطهى مرتين، سلقًا يخفف مرارتها ثم تقليبًا في الزيت.
course: side
serves: 4
minutes: {prep: 15, cook: 20}
picture: saute green
steps:
- do: نغسل الهندباء جيدًا ونسلقها في ماء مغلي 8 دقائق، ثم نعصرها ونقطعها.
  add: [dandelion-greens 900 g, water]
  timer: 8
  skill: [boil, drain]
  cue: تلين سيقانها.
- do: نصفّر الثوم والفلفل المجروش في زيت الزيتون، ونضيف الهندباء والملح ونقلّب على نار عالية 6 دقائق.
  add: [garlic 3 (شرائح), chili-flakes 0.5 tsp, olive-oil 4 tbsp, salt 0.75 tsp]
  timer: 6
  skill: [saute]
  cue: يجف ماؤها وتلمع.
