title: بسكويت دقيق الأرز
aliases: [بسكويت الأرز, بسكويت دقيق الرز, كوكيز دقيق الأرز, Rice Flour Biscuits]
about: بسكويت رملي هش يُشكَّل باليد، ويتماسك حين يبرد.
course: sweet
labels: [kids]
serves: 8
minutes: {prep: 20, cook: 15, wait: 40}
equipment: [فرن]
picture: biscuits cream disc
steps:
- do: نخلط زيت جوز الهند الطري مع السكر البودرة والفانيليا وهريس التفاح.
  add: [coconut-oil 85 g or butter 100 g, powdered-sugar 75 g, vanilla 1 tsp, applesauce 60 g]
- do: نضيف دقيق الأرز والنشا والبيكربونات والملح ونجمع العجين باليد، ونرطّبه بالماء إن تفتت.
  add: [rice-flour 170 g (ناعم), cornstarch 60 g, baking-soda 0.25 tsp, salt pinch, water 1 tbsp]
- do: نكوّره كرات صغيرة على ورق زبدة ونضغطها بالشوكة، ونبرّدها في الثلاجة 20 دقيقة.
  add: [baking-paper]
  wait: 20
  skill: [shape-balls]
- do: نخبزها في فرن مسخّن على 170 درجة 15 دقيقة.
  timer: 15
  skill: [bake]
  cue: يصير أسفلها ذهبيًا ويبقى وجهها فاتحًا.
- do: نتركها على الصينية 20 دقيقة حتى تتصلب، ثم نحفظها في علبة محكمة.
  wait: 20
