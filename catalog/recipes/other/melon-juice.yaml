title: عصير شمام
aliases: [عصير كنتالوب, عصير بطيخ أصفر, شمام بالحليب, Cantaloupe Juice]
about: أطيبه من ثمرة ثقيلة تفوح رائحتها. يُعمل بالحليب أو بالماء.
course: drink
serves: 4
minutes: {prep: 10}
equipment: [خلاط]
picture: cold-drink orange
steps:
- do: نغسل الشمام من الخارج ونشطره، ونفرغ وسطه ثم نقشّره ونقطعه مكعبات.
  add: [melon 1.2 kg (بارد)]
  skill: [chop]
- do: نضرب المكعبات في الخلاط مع الحليب والعسل والثلج.
  add: [milk 250 ml or water or almond-milk, honey 2 tbsp optional or sugar, ice 8]
  skill: [blend]
  cue: يصير ناعمًا تعلوه رغوة.
- do: نقدمه في الحال، فطعمه يتغير إن طال انتظاره.
