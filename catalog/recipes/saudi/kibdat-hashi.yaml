title: كبدة حاشي
aliases: [كبدة حاشي بالصاج, حمسة كبدة, Camel Liver Skillet]
about: كبدة صغير الإبل على الصاج، فطور محلات الكبدة في الرياض.
course: breakfast
serves: 4
minutes: {prep: 15, cook: 15}
picture: saute brown
steps:
- do: نذيب اللية في مقلاة واسعة ونشوّح فيها البصل 6 دقائق.
  add: [tail-fat 50 g (مفرومة), onion 2 (شرائح)]
  timer: 6
  skill: [saute]
  cue: يصفر البصل.
- do: نضيف الكبدة والبهارات ونقلب على نار عالية 5 دقائق.
  add: [liver 500 g (كبدة حاشي شرائح), black-pepper 0.5 tsp, cumin 1 tsp]
  timer: 5
  skill: [saute]
  cue: يتغير لونها.
- do: نضيف الفلفل الرومي والطماطم والملح ونقلب 4 دقائق، ونعصر الليمون.
  add: [green-bell-pepper 1 (مكعبات), tomato 1 (مكعبات), salt 1 tsp, lemon 0.5]
  timer: 4
  skill: [saute]
  cue: لا أثر للون الوردي.
