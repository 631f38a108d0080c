title: جبنة وبطيخ
aliases: [بطيخ بالجبنة البيضاء, Watermelon with White Cheese]
about: عشاء ليالي الصيف على شرفات الشام.
course: salad
serves: 4
minutes: {prep: 10, wait: 30}
picture: fruit red
steps:
- do: نقطّع الجبن شرائح وننقعه في الماء البارد 30 دقيقة لتخف ملوحته.
  add: [nabulsi 250 g or halloumi, water]
  wait: 30
  skill: [soak]
- do: نقطّع البطيخ البارد مكعبات.
  add: [watermelon 1.5 kg]
  skill: [chop]
- do: نصفّهما في صحن وننثر أوراق النعناع.
  add: [mint 0.25]
