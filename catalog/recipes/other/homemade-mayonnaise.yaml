title: مايونيز منزلي
aliases: [مايونيز, طريقة المايونيز, Homemade Mayonnaise]
about: زيت يمسكه البيض بلا طبخ، ولذلك يُصنع ببيض مبستر.
course: sauce
labels: [classic]
serves: 12
minutes: {prep: 10}
equipment: [خلاط يدوي]
picture: sauce cream
steps:
- do: نضع البيض والخردل وعصير الليمون والملح في كأس ضيق، ونصب فوقها الزيت.
  add: [egg 1 (مبستر بحرارة الغرفة) or aquafaba 3 tbsp, mustard 1 tsp optional, lemon-juice 1 tbsp, salt 0.5 tsp, sunflower-oil 240 ml]
- do: نثبّت الخلاط في القاع ونشغّله حتى يبيضّ الأسفل، ثم نرفعه ببطء حتى يختفي الزيت.
  skill: [emulsify]
- do: نحفظه مغلقًا في الثلاجة حتى ثلاثة أيام.
