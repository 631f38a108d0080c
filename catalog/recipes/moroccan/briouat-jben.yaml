title: بريوات الجبن والأعشاب
aliases: [بريوات بالفرماج, Moroccan Cheese Briouats]
about: مثلثات رمضانية محشوة بالجبن البلدي الطري والزعتر.
course: side
labels: [ramadan]
serves: 6
minutes: {prep: 30, cook: 18}
equipment: [فرن]
picture: turnovers golden triangle
steps:
- do: نهرس الجبن مع البقدونس والزعتر البري والزيتون والفلفل الأسود.
  add: [white-cheese 300 g (قليل الملح), parsley 0.25 (مفروم), dried-thyme 1 tsp, green-olive 50 g (مفروم), black-pepper 0.25 tsp]
  skill: [mash]
- do: نقص ورق البريك شرائط وندهنها بالزبدة، ونطويها على الحشوة مثلثات وندسّ أطرافها.
  add: [brik-pastry 8 or filo, butter 50 g or olive-oil (ذائبة)]
  skill: [seal-pastry]
- do: نخبزها في فرن مسخَّن إلى 190 درجة 18 دقيقة.
  timer: 18
  skill: [bake]
  cue: تذهّب وتقرمش.
