title: بسكوتي باللوز
aliases: [كانتوتشي, بيسكوتي, Almond Biscotti]
about: بسكويت مدينة براتو، يُخبز مرتين فيبقى أسابيع.
course: sweet
serves: 10
minutes: {prep: 20, cook: 37, wait: 10}
equipment: [فرن]
picture: biscuits golden finger
steps:
- do: نخلط البيض والسكر والعسل وبشر البرتقال، ثم الدقيق والبيكنج باودر واللوز.
  add: [egg 2, sugar 160 g, honey 1 tbsp, orange-zest 2 tsp, flour 280 g, baking-powder 1 tsp, almond 140 g (بقشره)]
  skill: [mix-batter]
- do: نمده بيدين مبللتين قالبين عرضهما 5 سم في صينية مبطنة بورق الزبدة، ونخبزهما في فرن مسخّن مسبقًا على 180 درجة 25 دقيقة.
  add: [baking-paper 1]
  timer: 25
  skill: [bake]
  cue: يتماسكان ويصيران ذهبيين.
- do: نتركهما 10 دقائق، ثم نقطعهما شرائح مائلة بسمك 1.5 سم.
  wait: 10
- do: نعيد الشرائح إلى الفرن على 160 درجة 12 دقيقة.
  timer: 12
  cue: يجف سطحها.
