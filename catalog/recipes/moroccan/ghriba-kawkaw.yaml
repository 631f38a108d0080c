title: غريبة الكاوكاو
aliases: [غريبة الفول السوداني المغربية, Moroccan Peanut Ghriba]
about: الكاوكاو هو الفول السوداني، بديل اللوز الشعبي في حلوى العيد.
course: sweet
serves: 12
minutes: {prep: 25, cook: 14}
equipment: [فرن, محضرة طعام]
picture: biscuits golden disc
steps:
- do: نطحن الفول السوداني مع السكر ناعمًا دون أن يتعجن.
  add: [peanut 400 g (محمص مقشر غير مملح), sugar 140 g]
  skill: [blend]
- do: نضيف البيض ومربى المشمش والفانيليا والبيكنج باودر ونجمع العجينة.
  add: [egg 2, apricot-jam 2 tbsp, vanilla 1 tsp, baking-powder 1 tsp optional]
- do: نكوّرها ونغلفها بالسكر البودرة ونضغطها على ورق الزبدة.
  add: [powdered-sugar 60 g, baking-paper 1]
  skill: [shape-balls]
- do: نخبزها في فرن مسخَّن إلى 175 درجة 14 دقيقة.
  timer: 14
  skill: [bake]
  cue: يتشقق وجهها.
