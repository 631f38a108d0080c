title: سلطة البصل الهندية
aliases: [لاتشا بياز, Laccha Pyaz]
about: حلقات بصل حمراء حارة، توضع على كل طاولة في مطاعم التندوري.
course: salad
serves: 4
minutes: {prep: 8, wait: 15}
picture: salad pink ring
steps:
- do: نقطع البصل حلقات رفيعة، وننقعها في ماء بارد 15 دقيقة ثم نجففها.
  add: [red-onion 3]
  wait: 15
  skill: [soak]
- do: نقلّبها مع عصير الليمون والفلفل الكشميري والملح الأسود والنعناع، ونقدمها فورًا.
  add: [lemon-juice 2 tbsp, kashmiri-chili 1 tsp, black-salt 0.5 tsp, mint 8 g (مفروم)]
  skill: [dress]
