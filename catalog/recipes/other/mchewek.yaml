title: مشوك باللوز
aliases: [مشوك, مشوك جزائري, Mchewek]
about: كرات لوز طرية سُمّيت بما يبرز منها من لوز كالشوك.
course: sweet
serves: 10
minutes: {prep: 25, cook: 15}
equipment: [فرن]
picture: biscuits golden ball
steps:
- do: نخلط دقيق اللوز والسكر وبشر الليمون، ونجمعها بالبيض تدريجيًا.
  add: [almond-flour 300 g, sugar 110 g, lemon-zest 2 tsp, egg 2 (صغير)]
- do: نكوّرها بحجم الجوزة، ونغمسها في البياض ثم في اللوز المجروش، ونضع على كل كرة قطعة فاكهة مسكرة.
  add: [egg-white 1, almond 150 g, candied-fruit 40 g]
  skill: [shape-balls]
- do: نرصّها على ورق زبدة ونخبزها في فرن مسخّن على 170 درجة 15 دقيقة.
  add: [baking-paper]
  timer: 15
  skill: [bake]
  cue: يتلون اللوز ويبقى قلبها طريًا.
