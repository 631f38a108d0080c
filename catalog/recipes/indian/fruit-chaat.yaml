title: شات الفواكه
aliases: [فروت شات, سلطة فواكه هندية, Fruit Chaat]
about: فواكه بالملح الأسود والكمون، من أول ما يُفطر عليه في رمضان.
course: salad
serves: 4
minutes: {prep: 15, wait: 15}
picture: fruit
steps:
- do: نقطع الجوافة والتفاح والبابايا مكعبات، ونضيف الرمان.
  add: [guava 2, apple 1, papaya 200 g, pomegranate 80 g]
  skill: [chop]
- do: نقلّبها مع عصير البرتقال وعصير الليمون والسكر والملح الأسود والكمون والفلفل الأسود، ونبرّدها 15 دقيقة.
  add: [orange-juice 80 ml, lemon-juice 1 tbsp, sugar 1 tbsp, black-salt 0.5 tsp, cumin 0.5 tsp, black-pepper 0.25 tsp]
  wait: 15
  skill: [dress]
- do: نضيف الموز عند التقديم.
  add: [banana 2 (دوائر)]
