title: خبز الذرة البنجابي
aliases: [مكي كي روتي, Makki ki Roti]
about: خبز ذرة أصفر يُبسط بالكف، رفيق أوراق الخردل المطبوخة في الشتاء.
course: bread
serves: 4
minutes: {prep: 25, cook: 36, wait: 10}
equipment: [صاج]
picture: flatbread yellow disc
steps:
- do: نخلط دقيق الذرة والنانخة والملح بالماء الساخن جدًا بملعقة، ونغطيه 10 دقائق.
  add: [cornmeal 280 g (ناعم), ajwain 0.5 tsp, salt 0.75 tsp, water 260 ml]
  wait: 10
- do: نجمعه عجينة ونقسمها كرات بحجم البيضة. ندعك كل كرة براحة اليد حتى تلين، ونبسطها بين طبقتين من ورق الزبدة بسمك 4 مم.
  add: [baking-paper 2]
  skill: [shape-dough]
- do: ننقلها إلى صاج متوسط السخونة ونخبزها 3 دقائق لكل وجه مع السمن.
  add: [ghee 3 tbsp or vegetable-oil]
  timer: 3
  skill: [griddle]
  cue: تظهر بقع بنية وتقرمش الحواف.
