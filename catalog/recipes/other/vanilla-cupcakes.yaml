title: كب كيك بالفانيليا
aliases: [كب كيك, كاب كيك, Vanilla Cupcakes]
about: كيكات صغيرة في قوالب ورقية، تُملأ إلى ثلثيها فتخرج بوجه مستدير.
course: sweet
labels: [classic, kids]
serves: 12
minutes: {prep: 15, cook: 20}
equipment: [فرن, صينية كب كيك]
picture: cake yellow ball
steps:
- do: نخفق البيض والسكر والفانيليا، ثم الزبدة والحليب.
  add: [egg 2, sugar 150 g, vanilla 2 tsp, butter 110 g (مذابة) or vegetable-oil 90 ml, milk 120 ml or rice-milk]
- do: نضيف الدقيق والبيكنج باودر والملح ونخلط حتى ينعم.
  add: [flour 190 g or gluten-free-flour, baking-powder 2 tsp or gluten-free-baking-powder, salt pinch]
  skill: [mix-batter]
- do: نملأ القوالب الورقية إلى ثلثيها ونخبزها في فرن مسخّن على 175 درجة 20 دقيقة.
  add: [paper-case 12]
  timer: 20
  skill: [bake]
  cue: ترتفع ويخرج العود نظيفًا.
