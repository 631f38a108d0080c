title: تشيز كيك سان سيباستيان
aliases: [سان سباستيان, التشيز كيك المحروق, Basque Cheesecake]
about: تشيز كيك بلا قاعدة من بلاد الباسك، يُحرق وجهه عمدًا.
course: sweet
serves: 10
minutes: {prep: 15, cook: 40, wait: 360}
equipment: [فرن, قالب عميق قطره 20 سم]
picture: cake brown
steps:
- do: نخلط الجبن والسكر حتى ينعما، ونضيف البيض واحدة واحدة.
  add: [cream-cheese 600 g, sugar 180 g, egg 4]
- do: نذيب النشا في الكريمة ونضيفها مع الملح.
  add: [cornstarch 25 g, whipping-cream 300 ml, salt pinch]
  skill: [mix-batter]
- do: نصبه في القالب المبطّن بورق زبدة، ونخبزه في فرن مسخّن على 220 درجة 40 دقيقة.
  add: [baking-paper]
  timer: 40
  skill: [bake]
  cue: يصير وجهه بنيًا داكنًا ويبقى وسطه يرتج.
- do: نتركه يفتر ثم نبرّده في الثلاجة 6 ساعات.
  wait: 360
