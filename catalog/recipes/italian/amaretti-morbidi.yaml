title: أماريتي اللوز الطري
aliases: [بسكويت اللوز الإيطالي, Amaretti]
about: حبات لوز طرية القلب، اسمها من مرارة اللوز الخفيفة.
course: sweet
serves: 8
minutes: {prep: 20, cook: 16, wait: 60}
equipment: [فرن]
picture: biscuits cream ball
steps:
- do: نخفق البياض بشوكة حتى يرغي، ونخلطه بدقيق اللوز والسكر وخلاصة اللوز، ونبرّده ساعة.
  add: [egg-white 2, almond-flour 230 g, sugar 170 g, almond-extract 0.5 tsp]
  wait: 60
- do: نكوّره كرات قطرها 3 سم وندحرجها في سكر البودرة، ونصفّها في صينية مبطنة بورق الزبدة.
  add: [powdered-sugar 50 g, baking-paper 1]
  skill: [shape-balls]
- do: نخبزها في فرن مسخّن مسبقًا على 165 درجة 16 دقيقة، ونتركها تبرد في الصينية.
  timer: 16
  skill: [bake]
  cue: تتشقق وتبقى فاتحة.
