title: سفولياتيلا
aliases: [صدفات نابولي المورقة, Sfogliatelle Ricce]
about: صدفة من رقائق لا تُعد، وُلدت في دير على ساحل أمالفي.
course: sweet
serves: 10
minutes: {prep: 110, cook: 35, wait: 600}
equipment: [فرن, آلة باستا]
picture: layered-pastry golden triangle
steps:
- do: نعجن الدقيق والماء والعسل والملح عجينة قاسية، ونمررها في الآلة حتى تنعم، ونبرّدها ساعتين.
  group: للعجين
  add: [bread-flour 350 g, water 140 ml, honey 1 tbsp, salt 0.5 tsp]
  wait: 120
  skill: [knead]
- do: نفردها على أرق درجة ونمطها حتى تشفّ، وندهنها بالسمن ونلفها أسطوانة محكمة، ونبرّدها 8 ساعات.
  add: [ghee 130 g (طري)]
  wait: 480
  skill: [stretch-dough, laminate]
- do: نغلي الحليب وننثر فيه السميد ونحرك 5 دقائق.
  group: للحشوة
  add: [milk 300 ml, semolina 90 g]
  timer: 5
  cue: يثخن جدًا.
- do: حين يبرد نخلطه بالريكوتا والسكر والبيض والفواكه المسكرة والقرفة.
  add: [ricotta 200 g, sugar 110 g, egg 1, candied-fruit 50 g (مفرومة), cinnamon 0.25 tsp]
- do: نقطع الأسطوانة شرائح بسمك 1 سم، وندفع وسط كل شريحة بالإبهامين حتى تصير قمعًا، ونحشوه ونضم حافته.
  skill: [shape-dough, stuff]
- do: نصفّها في صينية مبطنة بورق الزبدة، ونخبزها في فرن مسخّن مسبقًا على 200 درجة 27 دقيقة.
  add: [baking-paper 1]
  timer: 27
  skill: [bake]
  cue: تتفتح الرقائق وتتحمر.
