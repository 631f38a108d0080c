title: جبنة نابلسية بيتية
aliases: [جبنة بيضاء مغلية, جبنة مغلية بالمحلب, Boiled Nabulsi Cheese]
about: هكذا يُحفظ جبن الربيع في فلسطين، مغليًا في ماء مملح بالمستكة والمحلب.
course: breakfast
serves: 10
minutes: {prep: 15, cook: 20, wait: 720}
equipment: [مرطبان معقم]
picture: pickles white square
steps:
- do: نقطّع الجبن مستطيلات ونرشّه بالملح، ونتركه في مصفاة في الثلاجة 12 ساعة.
  add: [white-cheese 1 kg (غنم طازج متماسك), salt 3 tbsp]
  wait: 720
  skill: [drain]
- do: نصرّ المستكة والمحلب في الشاش، ونغليهما مع الماء والملح 8 دقائق.
  add: [mastic 0.5 tsp, mahlab 1 tsp optional, cheesecloth 1, water 1.5 l, salt 12 tbsp]
  timer: 8
  skill: [boil]
  cue: يذوب الملح.
- do: نضيف الجبن ونغليه غليًا هادئًا 8 دقائق.
  timer: 8
  skill: [simmer]
  cue: يطفو ويلين.
- do: نرفعه ونرشّه بحبة البركة، ونغمره بمائه بعد أن يبردا ونحفظه في الثلاجة، وننقع منه ما نحتاج قبل الأكل.
  add: [nigella 2 tsp]
