title: جشيد
aliases: [يشيد, جشيد إماراتي, Jasheed]
about: لحم صغار القرش مسلوقًا ومفتتًا مع البصل والبزار، من أكلات الساحل الإماراتي.
course: main
serves: 4
minutes: {prep: 25, cook: 45}
picture: saute yellow
steps:
- do: نسلق السمك في ماء يغمره 20 دقيقة.
  add: [shark 900 g (قطع), water]
  timer: 20
  skill: [boil]
  cue: يبيض ويتفتت.
- do: ننزع جلده وغضاريفه، ونفتته ونشطفه ونعصره جيدًا.
  skill: [drain]
- do: نشوّح البصل في الزيت 10 دقائق.
  add: [onion 3 (مفروم), vegetable-oil 5 tbsp]
  timer: 10
  skill: [saute]
  cue: يصير ذهبيًا.
- do: نضيف السمك والثوم والفلفل الحار والبهارات والملح ونقلب 15 دقيقة، ونقدمه مع الأرز.
  add: [garlic 5, green-chili 2, gulf-spice 1.5 tbsp, turmeric 1 tsp, ground-dried-lime 2 tsp, salt 1.5 tsp, cooked-rice 4 cup optional]
  timer: 15
  skill: [saute]
  cue: يجف ويتفلفل.
