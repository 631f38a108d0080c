title: مربى الورد الحلبي
aliases: [معقود الورد, Aleppo Rose Jam]
about: مربى الورد الجوري، تُزيَّن به القشطة وحلاوة الجبن.
course: sauce
serves: 20
minutes: {prep: 15, cook: 40, wait: 480}
equipment: [مرطبان معقم]
picture: sauce pink
steps:
- do: ننقّي بتلات الورد المجفف وننقعها في الماء وعصير الليمون في الثلاجة 8 ساعات.
  add: [dried-rose 50 g (صالح للأكل), water 3 cup, lemon-juice 3 tbsp]
  wait: 480
  skill: [soak]
- do: نغليها في مائها على نار هادئة 15 دقيقة.
  timer: 15
  skill: [simmer]
  cue: تطرى البتلات.
- do: نضيف السكر ونطهو 25 دقيقة.
  add: [sugar 600 g]
  timer: 25
  skill: [jam]
  cue: يصير بقوام الشراب الكثيف.
- do: نضيف ماء الورد ونعبئه، ونحفظه في الثلاجة.
  add: [rose-water 1 tbsp]
