title: شية سودانية
aliases: [شية صاج, شية الضحية, Sudanese Shayya]
about: أول ما يُطبخ من الأضحية في السودان، لحم يتحمر في دهنه على الصاج.
course: main
serves: 4
minutes: {prep: 10, cook: 50}
picture: saute brown
steps:
- do: نضع اللحم مع الماء والملح في مقلاة ثقيلة، ونغطيه على نار دون المتوسطة 35 دقيقة، ونزيد ماء ساخنًا إن جف قبل أن يلين.
  add: [bone-in-lamb 1.2 kg (قطع صغيرة بدهنها), water 1.5 cup, salt 1.5 tsp]
  timer: 35
  cue: يلين ويجف ماؤه.
- do: نكشفه ونضيف الزيت ونقلّبه على نار عالية 12 دقيقة.
  add: [vegetable-oil 1 tbsp]
  timer: 12
  skill: [brown]
  cue: تتحمر أطرافه.
- do: نتبّله بالفلفل الأسود والكزبرة، ونقدّمه مع البصل والليمون والشطة.
  add: [black-pepper 1 tsp, coriander 1 tsp, onion 1 (حلقات), lime 2, chili-powder 1 tsp]
