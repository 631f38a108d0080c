title: فول مدمس مصري
aliases: [فول, تدميس الفول, فول القدرة, Ful Medames]
about: فطور مصر وسحورها، يُترك في القدرة على نار خافتة ساعات حتى يصير كالزبد.
course: breakfast
labels: [classic, ramadan]
serves: 8
minutes: {prep: 10, cook: 375, wait: 720}
picture: beans brown
steps:
- do: ننقع الفول في ماء وفير 12 ساعة ثم نشطفه.
  add: [fava-bean 500 g]
  wait: 720
  skill: [soak]
- do: نغليه في الماء على نار عالية 15 دقيقة ونزيل الرغوة.
  add: [water 2.5 l]
  timer: 15
  skill: [boil, skim]
  cue: تنقطع الرغوة.
- do: نضيف العدس والطماطم والثوم، ونحكم الغطاء على أهدأ نار 6 ساعات، ونزيده ماءً مغليًا كلما انكشف.
  add: [red-lentil 3 tbsp, tomato 1, garlic 4]
  timer: 360
  skill: [simmer]
  cue: تُهرس الحبة بسهولة مع قشرتها.
- do: نهرسه قليلًا مع الملح والكمون وعصير الليمون، ونصب عليه الزيت.
  add: [salt 2 tsp, cumin 2 tsp, lemon-juice 4 tbsp, olive-oil 5 tbsp]
  skill: [mash]
