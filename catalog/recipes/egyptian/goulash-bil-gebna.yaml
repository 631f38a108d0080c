title: جلاش بالجبنة
aliases: [صينية جلاش بالجبن, جلاش حادق بالجبنة, Egyptian Cheese Goulash]
about: صينية جلاش بالجبنة والفلفل والزيتون، تُسقى بالحليب والبيض فتطرى من الداخل وتقرمش من فوق.
course: side
labels: [ramadan]
serves: 8
minutes: {prep: 20, cook: 35}
equipment: [فرن, صينية]
picture: pie golden square
steps:
- do: نخلط الجبنة البيضاء بالموزاريلا والفلفل الرومي والزيتون.
  add: [white-cheese 250 g (قليلة الملح), mozzarella 150 g (مبشورة), green-bell-pepper 1 (مفروم), black-olive 50 g (شرائح)]
- do: ندهن الصينية بالسمن، ونفرش فيها نصف الجلاش وندهن كل ورقتين بالسمن، ثم نوزع الحشوة ونغطيها بالباقي بالطريقة نفسها.
  add: [filo 450 g, ghee 100 g or vegetable-oil (مذاب)]
  skill: [filo]
- do: نقطعه مربعات، ونخفق الحليب مع البيض والفلفل الأسود ونصبه في الشقوق وعلى الوجه.
  add: [milk 250 ml, egg 1 optional, black-pepper 0.25 tsp]
- do: نخبزه في فرن مسخّن على 180 درجة 35 دقيقة. يبقى ما يفضل منه في الثلاجة 3 أيام.
  timer: 35
  skill: [bake]
  cue: ينتفخ ويتحمر ولا يبقى سائل في وسطه.
