title: لحمة مفرومة معصجة
aliases: [عصاج, لحمة مفرومة, لحم مفروم بالبصل, حشوة اللحم المفروم, Cooked Minced Beef]
about: لحم مفروم محمّر بالبصل، يؤكل مع الأرز أو تُحشى به المعجنات والصواني.
course: main
serves: 4
minutes: {prep: 7, cook: 20}
picture: saute brown
steps:
- do: نشوّح البصل في الزيت في مقلاة واسعة على نار متوسطة 5 دقائق.
  add: [onion 1 (كبيرة مفرومة), vegetable-oil 1 tbsp]
  timer: 5
  skill: [saute]
  cue: يذبل ويشفّ.
- do: نرفع النار ونضيف اللحم، ونفتته بملعقة خشبية ونحن نقلّبه 10 دقائق.
  add: [minced-beef 500 g]
  timer: 10
  skill: [brown]
  cue: يجف ماؤه ولا أثر للون الوردي فيه.
- do: نخفض النار إلى متوسطة، ونضيف الملح والبهارات والفلفل الأسود والقرفة، ونقلّب 4 دقائق.
  add: [salt 1 tsp, mixed-spice 1 tsp, black-pepper 0.5 tsp, cinnamon 0.25 tsp optional]
  timer: 4
  cue: يصير حبيبات بنية منفصلة.
