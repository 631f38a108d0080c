title: كب كيك بالزبادي
aliases: [كب كيك الزبادي, كب كيك بالروب, مافن الزبادي, مافن الفانيليا, Yogurt Cupcakes]
about: كيكات صغيرة طرية لحفلات الصغار، يرفعها الزبادي مع البيكربونات.
course: sweet
labels: [kids]
serves: 12
minutes: {prep: 15, cook: 20, wait: 20}
equipment: [فرن, صينية كب كيك]
picture: cake golden dome
steps:
- do: نسخّن الفرن على 180 درجة. نخفق الزبادي مع السكر حتى يذوب، ثم نحرّك فيه البيكنج باودر والبيكربونات ونتركه 5 دقائق.
  add: [yogurt 245 g or soy-yogurt or coconut-yogurt, sugar 150 g, baking-powder 1.25 tsp or gluten-free-baking-powder, baking-soda 0.5 tsp]
  wait: 5
  cue: تعلوه رغوة.
- do: نضيف الزيت والفانيليا، ثم الدقيق والملح، ونتوقف عن التقليب متى تجانس الخليط.
  add: [vegetable-oil 110 ml, vanilla 2 tsp, flour 190 g or gluten-free-flour, salt pinch]
  skill: [mix-batter]
- do: نملأ القوالب الورقية إلى ثلثيها، ونخبزها على 180 درجة 20 دقيقة.
  add: [paper-case 12]
  timer: 20
  skill: [bake]
  cue: تتقبب وتشقرّ ويخرج العود نظيفًا.
- do: ننقلها إلى شبك لتبرد 15 دقيقة.
  wait: 15
