title: غريبة السميدة
aliases: [غريبة السميد المغربية, Moroccan Semolina Ghriba]
about: غريبة مراكشية بيضاء الوجه، يُبلَّل عجينها بماء الزهر قبل أن يُغمس في السكر.
course: sweet
serves: 12
minutes: {prep: 25, cook: 15, wait: 20}
equipment: [فرن]
picture: biscuits white disc
steps:
- do: نخفق البيض والسكر حتى يفتح اللون، ونضيف الزبدة والفانيليا.
  add: [egg 3, sugar 150 g, butter 90 g or vegetable-oil (ذائبة), vanilla 1 tsp]
  skill: [whisk]
- do: نضيف السميد والدقيق والبيكنج باودر، ونترك الخليط 20 دقيقة.
  add: [fine-semolina 380 g, flour 60 g, baking-powder 2 tsp]
  wait: 20
- do: نكوّره بيد مبللة بماء الزهر، ونغمس الكرات في السكر البودرة ونصفّها متباعدة.
  add: [orange-blossom-water 2 tbsp, powdered-sugar 80 g]
  skill: [shape-balls]
- do: نخبزها في فرن مسخَّن إلى 180 درجة 15 دقيقة.
  timer: 15
  skill: [bake]
  cue: تتشقق ويذهّب أسفلها.
