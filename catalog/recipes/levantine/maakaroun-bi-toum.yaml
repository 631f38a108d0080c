title: معكرون بالثوم
aliases: [معكرون بتوم, Maakaroun bi Toum]
about: عجين قرى الجبل اللبناني، يُنقش بالأصابع ويُسلق ويُقلَّب بالثوم والليمون.
course: main
serves: 4
minutes: {prep: 45, cook: 12, wait: 30}
picture: short-pasta cream finger
steps:
- do: نعجن الدقيق والملح بالماء عجينة متماسكة، ونريحها 30 دقيقة.
  add: [flour 400 g, salt 1 tsp, water 220 ml]
  wait: 30
  skill: [knead]
- do: نفتلها حبالًا ونقطعها، ونسحب كل قطعة بالأصابع على ظهر مصفاة لتتجوف.
  skill: [fresh-pasta]
- do: نسلقها في ماء مغلي 12 دقيقة.
  add: [water]
  timer: 12
  skill: [boil-pasta]
  cue: تطفو وينضج قلبها.
- do: ندق الثوم بالملح ونخلطه بزيت الزيتون وعصير الليمون، ونقلّبها فيه ساخنة.
  add: [garlic 6, salt 0.75 tsp, olive-oil 6 tbsp, lemon-juice 5 tbsp]
  skill: [pound]
