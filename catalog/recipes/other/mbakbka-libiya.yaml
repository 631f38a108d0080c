title: مبكبكة ليبية
aliases: [امبكبكة, مكرونة جارية, Libyan Mbakbka]
about: معكرونة تُطبخ في مرقها ولا تُصفّى، واسمها من صوت غليانها.
course: main
serves: 5
minutes: {prep: 10, cook: 85}
picture: short-pasta red
steps:
- do: نحمّر اللحم والبصل في الزيت، ونضيف معجون الطماطم والكركم والشطة والبهارات ونقلّب 10 دقائق.
  add: [lamb 600 g (قطع صغيرة), onion 1 (مفروم), olive-oil 4 tbsp, tomato-paste 4 tbsp, turmeric 1 tsp, chili-powder 1 tsp, mixed-spice 2 tsp]
  timer: 10
  cue: تتسبك الصلصة.
- do: نضيف الماء والملح ونغطيه على نار هادئة 60 دقيقة.
  add: [water 2 l, salt 2.5 tsp]
  timer: 60
  skill: [stew]
  cue: يلين اللحم.
- do: نضيف المعكرونة والفلفل ونغليها 12 دقيقة مع التحريك.
  add: [ditalini 500 g or gluten-free-pasta, green-chili 3]
  timer: 12
  cue: تنضج ويبقى حولها مرق ثخين.
- do: نقلّب فيها الثوم ونقدّمها فورًا.
  add: [garlic 4 (مهروس)]
