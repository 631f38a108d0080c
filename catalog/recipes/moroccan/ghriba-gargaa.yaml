title: غريبة الكركاع
aliases: [غريبة الجوز, Moroccan Walnut Ghriba]
about: الكركاع هو جوز الأطلس، ومنه غريبة داكنة طرية تُقدَّم في الأعراس.
course: sweet
serves: 10
minutes: {prep: 25, cook: 13}
equipment: [فرن, محضرة طعام]
picture: biscuits brown disc
steps:
- do: نطحن الجوز مع السكر والقرفة طحنًا غير ناعم.
  add: [walnut 350 g, sugar 110 g, cinnamon 0.5 tsp]
  skill: [blend]
- do: نجمعه بالبيض ومربى المشمش والزبدة.
  add: [egg 1, apricot-jam 2 tbsp, butter 15 g or vegetable-oil]
- do: نكوّره ونغلفه بالسكر البودرة، ونضغط على كل كرة قطعة من الجوز.
  add: [powdered-sugar 60 g, walnut 50 g]
  skill: [shape-balls]
- do: نخبزها على ورق الزبدة في فرن مسخَّن إلى 170 درجة 13 دقيقة.
  add: [baking-paper 1]
  timer: 13
  skill: [bake]
  cue: تتشقق ويبقى قلبها طريًا.
