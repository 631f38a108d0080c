title: كوكتيل شقف
aliases: [كوكتيل لبناني بالقشطة, Cocktail Shaqaf]
about: كأس محلات العصير في لبنان، فاكهة مقطعة تعلوها القشطة والعسل.
course: sweet
serves: 4
minutes: {prep: 20}
equipment: [خلاط]
picture: fruit pink
steps:
- do: نخلط نصف الفراولة مع عصير البرتقال والسكر في الخلاط.
  add: [strawberry 500 g, orange-juice 1 cup, sugar 2 tbsp]
  skill: [blend]
- do: نقطّع بقية الفراولة والموز والتفاح والأفوكادو، ونوزّعها في كؤوس ونغمرها بالعصير.
  add: [banana 2, apple 1, avocado 1]
  skill: [chop]
- do: نضع فوقها القشطة والعسل واللوز.
  add: [qishta 200 g optional, honey 3 tbsp, almond 40 g optional]
  skill: [layer]
