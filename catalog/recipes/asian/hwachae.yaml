title: هواتشي البطيخ
aliases: [هواتشاي, شراب الفواكه الكوري, Subak Hwachae]
about: فاكهة تسبح في شراب مثلج، تُقدم صيفًا في قشرة البطيخة.
course: drink
serves: 6
minutes: {prep: 15}
picture: fruit pink ball
steps:
- do: نقوّر البطيخ كرات بملعقة ونجمع عصيره.
  add: [watermelon 900 g]
- do: نضيف الفراولة والتوت الأزرق والعسل.
  add: [strawberry 150 g (أنصاف), blueberry 80 g, honey 1 tbsp]
- do: نصب الحليب والمشروب الغازي بالليمون ونضيف الثلج عند التقديم.
  add: [milk 300 ml or coconut-milk, lemon-soda 330 ml, ice 12]
