title: زعزع
aliases: [عصير زعزع, Zaazaa]
about: كأس المحلبات الضخمة، طبقات من الأفوكادو والفاكهة والمكسرات تؤكل بالملعقة.
course: drink
serves: 4
minutes: {prep: 15}
equipment: [خلاط]
picture: cold-drink green
steps:
- do: نخلط الأفوكادو والحليب والسكر حتى يصير كثيفًا أملس.
  add: [avocado 2 (مقشر بلا نواة), milk 450 ml or oat-milk, sugar 2 tbsp]
  skill: [blend]
- do: نقطع الموز والتفاح والفراولة مكعبات صغيرة.
  add: [banana 2, apple 1, strawberry 150 g]
  skill: [chop]
- do: نرتب في الكؤوس الفاكهة والزبادي والخليط طبقات، وننثر الزبيب واللوز.
  add: [yogurt 250 g or coconut-yogurt, raisin 2 tbsp, almond 40 g optional]
  skill: [layer]
