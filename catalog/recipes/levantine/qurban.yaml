title: خبز القربان
aliases: [قربان, Qurban]
about: أرغفة مختومة معطرة بماء الزهر، تُخبز في أعياد كنائس الشام.
course: bread
serves: 8
minutes: {prep: 30, cook: 15, wait: 120}
equipment: [فرن, ختم خشبي]
picture: buns golden disc
steps:
- do: ندق المستكة مع السكر، ونخلطهما بالدقيق والخميرة والمحلب والملح.
  add: [mastic 0.25 tsp, sugar 110 g, flour 500 g, yeast 2 tsp, mahlab 1 tsp optional, salt 0.5 tsp]
  skill: [pound]
- do: نعجن بالماء الدافئ وماء الزهر، ونتركها تختمر 90 دقيقة.
  add: [water 260 ml, orange-blossom-water 2 tbsp]
  wait: 90
  skill: [knead, proof]
- do: نشكّلها أقراصًا سميكة ونختمها بقوة ونثقب حول الختم، ونريحها 30 دقيقة.
  wait: 30
  skill: [shape-dough]
- do: نخبزها في فرن مسخَّن إلى 200 درجة 15 دقيقة، ونمسحها ساخنة بماء الورد.
  add: [rose-water 1 tbsp]
  timer: 15
  skill: [bake]
  cue: تصير ذهبية.
