title: باستا بالبازلاء
aliases: [مكرونة بالبسلة النابولية, Pasta e Piselli]
about: غداء أطفال نابولي، يُطهى في قدر واحد ويؤكل بالملعقة.
course: main
serves: 4
minutes: {prep: 5, cook: 28}
picture: short-pasta green
steps:
- do: نشوّح البصل في زيت الزيتون على نار هادئة 6 دقائق.
  add: [onion 1 (مفروم), olive-oil 4 tbsp]
  timer: 6
  skill: [saute]
  cue: يصير شفافًا.
- do: نضيف البازلاء والماء والملح ونغليها مغطاة 8 دقائق.
  add: [green-pea 400 g, water 950 ml, salt 1.25 tsp]
  timer: 8
  skill: [boil]
  cue: تلين البازلاء.
- do: نضيف المعكرونة ونحرك على نار متوسطة 11 دقيقة، ونزيد ماء ساخنًا إن جفت، ثم نقلّب البارميزان والفلفل.
  add: [ditalini 300 g or gluten-free-pasta, parmesan 50 g optional, black-pepper 0.25 tsp]
  timer: 11
  cue: تنضج ويبقى حولها سائل كثيف.
