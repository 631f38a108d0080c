title: سلطة فواكه
aliases: [فروت سلاط, سلطة الفواكه, Fruit Salad]
about: عصير البرتقال يحلّيها ويحفظ تفاحها وموزها من الاسمرار.
course: sweet
labels: [classic, kids]
serves: 4
minutes: {prep: 15, wait: 30}
picture: fruit orange
steps:
- do: نخلط عصير البرتقال بالعسل.
  add: [orange-juice 200 ml, honey 1 tbsp]
- do: نقطّع فيه التفاح والمانجو والفراولة والعنب.
  add: [apple 1, mango 1, strawberry 200 g, grape 150 g]
  skill: [chop]
- do: نبرّدها 30 دقيقة، ونضيف الموز عند التقديم.
  add: [banana 2 (دوائر)]
  wait: 30
