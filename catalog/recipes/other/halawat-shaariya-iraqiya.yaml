title: حلاوة شعرية عراقية
aliases: [شعرية حلوة بالهيل, حلاوة الشعرية, Iraqi Sweet Vermicelli]
about: شعيرية محمّرة تتشرب ماء السكر والورد، وتُعد سريعًا لسحور رمضان.
course: sweet
serves: 4
minutes: {prep: 5, cook: 20}
picture: tray-sweet golden threads
steps:
- do: نحمّر الشعيرية في الزبدة على نار متوسطة 5 دقائق.
  add: [vermicelli 200 g, butter 50 g or vegetable-oil 3 tbsp]
  timer: 5
  skill: [toast]
  cue: تصير ذهبية.
- do: نضيف الماء الساخن ونغطيها على نار هادئة 7 دقائق.
  add: [water 2 cup]
  timer: 7
  cue: تلين ويبقى قليل من الماء.
- do: نضيف السكر والهيل وماء الورد ونقلّب 6 دقائق، ثم ننثر الجوز.
  add: [sugar 130 g, ground-cardamom 0.5 tsp, rose-water 1 tbsp, walnut 40 g optional]
  timer: 6
  cue: تلمع وتتشرب القطر.
