title: كير الأرز الهندي
aliases: [خير, أرز بالحليب الهندي, Rice Kheer]
about: قليل من البسمتي في كثير من الحليب، يثخن بالغلي الطويل دون نشا.
course: sweet
serves: 6
minutes: {prep: 10, cook: 50, wait: 20}
picture: pudding cream
steps:
- do: نغسل الأرز وننقعه 20 دقيقة ثم نصفيه.
  add: [basmati-rice 80 g]
  wait: 20
- do: نغلي الحليب في قدر ثقيلة ونضيف الأرز، ونطهو دون غطاء على نار هادئة 40 دقيقة ونكشط القاع والجوانب.
  add: [milk 1.5 l (كامل الدسم)]
  timer: 40
  skill: [simmer]
  cue: يتفتت الأرز وينقص الحليب ثلثه.
- do: نضيف السكر والهيل والزعفران والزبيب واللوز ونطهو 7 دقائق، ونقدمه دافئًا أو باردًا.
  add: [sugar 120 g, ground-cardamom 0.5 tsp, saffron pinch, raisin 2 tbsp, sliced-almond 30 g optional]
  timer: 7
  cue: يغطي ظهر الملعقة.
