title: فتة تمر
aliases: [فتة بالتمر, فتة مخبازة, Yemeni Date Fattah]
about: خبز ساخن يُدعك بالتمر والسمن، يُطلب في المخبازة إلى جانب السمك الموفى.
course: sweet
labels: [classic, ramadan]
serves: 4
minutes: {prep: 10, cook: 10}
picture: fatteh brown
steps:
- do: نقطع الخبز قطعًا صغيرة جدًا.
  add: [mulawah 300 g or tannour-bread]
  skill: [chop]
- do: نليّن التمر في السمن والماء على نار هادئة 5 دقائق ونحن نهرسه.
  add: [date 250 g (منزوع النوى), ghee 4 tbsp or coconut-oil, water 4 tbsp]
  timer: 5
  skill: [mash]
  cue: يصير عجينة لينة.
- do: نضيف الخبز وندعكه بالملعقة على النار 5 دقائق.
  timer: 5
  cue: يتشرب الخبز التمر ويتماسك.
- do: نكبسها في طبق ونزينها بالعسل وحبة البركة.
  add: [honey 2 tbsp, nigella 1 tsp]
