title: دوراياكي
aliases: [فطائر دورايمون, كعك عبقور, Dorayaki]
about: قرصان بالعسل بينهما معجون فاصوليا حلو، واسمها من الصنج الذي تشبهه.
course: sweet
serves: 6
minutes: {prep: 15, cook: 18, wait: 20}
picture: pancakes brown disc
steps:
- do: نخفق البيض والسكر والعسل، ونضيف الدقيق والبيكنج باودر والماء، ونترك الخليط 20 دقيقة.
  add: [egg 3, sugar 100 g, honey 1.5 tbsp, flour 150 g, baking-powder 1 tsp, water 2 tbsp]
  wait: 20
  skill: [mix-batter]
- do: نمسح المقلاة بالزيت مسحًا، ونصب أقراصًا صغيرة على نار دون المتوسطة دقيقتين، ثم نقلبها لحظات ونغطيها بفوطة.
  add: [vegetable-oil 1 tsp]
  timer: 2
  cue: تظهر الفقاعات ويصير أسفلها بنيًا.
- do: نلصق كل قرصين بمعجون الفاصوليا الحمراء ونضغط الحواف.
  add: [red-bean-paste 260 g]
