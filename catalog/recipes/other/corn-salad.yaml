title: سلطة الذرة
aliases: [سلطة ذرة بالمايونيز, سلطة الذرة الحلوة, سلطة درة, Corn Salad]
about: ذرة حلوة مع خضار مقرمشة وتتبيلة خفيفة، تُقدَّم باردة بجانب المشاوي.
course: salad
serves: 4
minutes: {prep: 12}
picture: salad yellow
steps:
- do: نصفّي الذرة جيدًا، ونقطع الفلفل الرومي والخيار والبصل الأخضر مكعبات صغيرة.
  add: [corn 400 g (معلبة), red-bell-pepper 1, cucumber 2, green-onion 2]
  skill: [chop]
- do: نخفق المايونيز مع عصير الليمون والملح والفلفل الأسود.
  add: [mayonnaise 3 tbsp or vegan-mayonnaise or olive-oil 2 tbsp, lemon-juice 2 tbsp, salt 0.5 tsp, black-pepper 0.25 tsp]
  skill: [whisk]
- do: نقلّب الخضار بالتتبيلة والبقدونس ونقدمها باردة. تبقى في الثلاجة يومين.
  add: [parsley 3 tbsp (مفروم)]
  skill: [dress]
