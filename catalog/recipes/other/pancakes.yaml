title: بان كيك
aliases: [بانكيك, بان كيك أمريكي, Pancakes]
about: أقراص فطور منفوشة، سرها ألا يُخفق الخليط حتى ينعم.
course: breakfast
labels: [classic, kids]
serves: 4
minutes: {prep: 10, cook: 16}
picture: pancakes golden
steps:
- do: نخلط الدقيق والسكر والبيكنج باودر والملح.
  add: [flour 200 g or gluten-free-flour, sugar 2 tbsp, baking-powder 2.5 tsp or gluten-free-baking-powder, salt 0.25 tsp]
- do: نضيف الحليب والبيض والزبدة والفانيليا، ونحرّك حتى يبتل الدقيق فقط.
  add: [milk 280 ml or rice-milk, egg 1 or applesauce 60 g or yogurt 60 g, butter 35 g (مذابة) or vegetable-oil, vanilla 1 tsp]
  skill: [mix-batter]
- do: نصب مغارف صغيرة في مقلاة لا تلصق على نار متوسطة، ونطهوها دقيقتين لكل وجه.
  timer: 2
  skill: [pan-fry]
  cue: نقلبها حين تنفتح الفقاعات، ونرفعها ذهبية.
- do: نقدّمها مع العسل.
  add: [honey 4 tbsp optional]
