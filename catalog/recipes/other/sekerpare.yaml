title: شكر باره
aliases: [شكربارة, شيكر باري, Sekerpare]
about: أقراص سميد هشة تُسقى بالقطر، ومعنى اسمها قطعة السكر.
course: sweet
serves: 10
minutes: {prep: 25, cook: 37, wait: 120}
equipment: [فرن]
picture: biscuits golden dome
steps:
- do: نغلي السكر والماء وعصير الليمون 12 دقيقة ونتركه يبرد.
  add: [sugar 400 g, water 500 ml, lemon-juice 1 tbsp]
  timer: 12
  skill: [syrup]
  cue: يصير قطرًا خفيفًا.
- do: نخلط الزبدة والسكر البودرة والبيض، ثم السميد والدقيق والبيكنج باودر حتى تتجمع عجينة لينة.
  add: [butter 125 g (لينة) or vegan-butter, powdered-sugar 70 g, egg 1, semolina 60 g, flour 260 g, baking-powder 1 tsp]
- do: نكوّرها ونضغطها قليلًا في صينية، ونغرز في كل قرص حبة من البندق.
  add: [hazelnut 20 optional]
  skill: [shape-balls]
- do: نخبزها في فرن مسخّن على 180 درجة 25 دقيقة.
  timer: 25
  skill: [bake]
  cue: تصير ذهبية متشققة.
- do: نسقيها ساخنة بالقطر ونتركها ساعتين.
  wait: 120
