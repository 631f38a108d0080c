title: عريكة
aliases: [عريكة جنوبية, عريكه, Areeka]
about: قرص بر يُعرك ساخنًا ويُزيَّن بالتمر والسمن والعسل، فطور الضيف في عسير.
course: breakfast
labels: [classic]
serves: 4
minutes: {prep: 15, cook: 15}
picture: porridge brown dome
steps:
- do: نخلط الدقيق والملح بالماء عجينة رخوة.
  add: [whole-wheat-flour 350 g, salt 0.5 tsp, water 350 ml]
  skill: [mix-batter]
- do: نفردها بيد مبللة بسمك الإصبع في مقلاة واسعة مدهونة بالسمن، ونطهوها على نار متوسطة 7 دقائق لكل وجه.
  add: [ghee 1 tbsp or coconut-oil]
  timer: 7
  skill: [pan-fry]
  cue: تتحمر وينضج قلبها.
- do: نعركها ساخنة بملعقة خشبية مع نصف التمر حتى تتماسك.
  add: [date 200 g (منزوع النوى)]
  skill: [mash]
- do: نكوّمها ونحفر وسطها للسمن والعسل، ونرص باقي التمر حولها.
  add: [ghee 4 tbsp or coconut-oil, honey 4 tbsp]
