title: محشي سلق بالزيت
aliases: [سلق محشي, ورق سلق قاطع, Stuffed Chard]
about: لفائف سلق لبنانية بالأرز والحمص والخضار، تؤكل باردة وتكثر في الصوم.
course: side
serves: 6
minutes: {prep: 60, cook: 55, wait: 60}
picture: rolls green finger
steps:
- do: نقص عروق السلق، ونغمس أوراقه في ماء مغلي دقيقة.
  add: [chard 1 kg, water]
  timer: 1
  skill: [blanch]
  cue: تذبل الأوراق.
- do: نخلط الأرز المغسول بالحمص والطماطم والبقدونس والبصل والسماق وزيت الزيتون والملح.
  add: [short-grain-rice 200 g, cooked-chickpea 150 g, tomato 3 (مفرومة), parsley 1 (مفروم), onion 1 (مفروم), sumac 1 tbsp, olive-oil 4 tbsp, salt 1.25 tsp]
  skill: [chop]
- do: نقطع الأوراق بحجم الكف، ونحشوها ونلفها ونرصّها فوق العروق في القدر.
  skill: [stuff, roll-leaves]
- do: نضيف الماء وعصير الليمون وزيت الزيتون، ونثقّلها بصحن ونطهوها مغطاة على نار هادئة 45 دقيقة.
  add: [water 2 cup, lemon-juice 100 ml, olive-oil 4 tbsp]
  timer: 45
  skill: [simmer]
  cue: ينضج الأرز ويقل السائل.
- do: نتركها تبرد في القدر ساعة.
  wait: 60
