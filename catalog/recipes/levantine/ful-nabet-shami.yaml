title: فول نابت بالكمون
aliases: [فول العرباية, فول مسلوق شامي, Syrian Street Fava]
about: فول كبير يُسلق بقشره، ويُشرب مرقه بالليمون عند عربات دمشق.
course: side
serves: 6
minutes: {prep: 10, cook: 110, wait: 1440}
picture: beans brown
steps:
- do: ننقع الفول في ماء وافر في الثلاجة 24 ساعة ونبدّله مرتين.
  add: [fava-bean 500 g (حب كبير), water]
  wait: 1440
  skill: [soak]
- do: نغليه بقوة في ماء جديد 10 دقائق.
  add: [water 2.5 l]
  timer: 10
  skill: [boil]
  cue: تطفو الرغوة فننزعها.
- do: نغطيه ونطهوه على نار هادئة 100 دقيقة، ونضيف الملح قرب النهاية.
  add: [salt 2 tsp]
  timer: 100
  skill: [simmer]
  cue: تُهرس الحبة بسهولة.
- do: نقدّمه ساخنًا مع الكمون والسماق والليمون.
  add: [cumin 1 tbsp, sumac 2 tsp, lemon 2]
