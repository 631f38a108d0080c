title: تشيلا دقيق الحمص
aliases: [بيسن شيلا, بان كيك الحمص الهندي, Besan Chilla]
about: فطيرة مالحة من دقيق الحمص، تقوم مقام العجة في البيوت النباتية.
course: breakfast
serves: 3
minutes: {prep: 10, cook: 24, wait: 10}
picture: pancakes yellow
steps:
- do: نخفق دقيق الحمص والبهارات والملح مع الماء، ونتركه 10 دقائق.
  add: [chickpea-flour 180 g, ajwain 0.5 tsp, turmeric 0.25 tsp, salt 0.75 tsp, water 260 ml]
  wait: 10
  skill: [mix-batter]
- do: نضيف البصل والطماطم والفلفل الأخضر والكزبرة الخضراء مفرومة ناعمًا.
  add: [onion 1, tomato 1, green-chili 1, cilantro 15 g]
- do: نصب مغرفة في مقلاة مدهونة بالزيت على نار متوسطة، ونطهوها دقيقتين لكل وجه.
  add: [vegetable-oil 3 tbsp]
  timer: 2
  skill: [pan-fry]
  cue: تتنقّط بالبني ويجف قلبها.
