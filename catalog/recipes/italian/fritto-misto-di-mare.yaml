title: فريتو ميستو
aliases: [كاليماري وجمبري مقلي, مقليات البحر الإيطالية, Fritto Misto]
about: يُباع على الشواطئ في أقماع ورقية، وغلافه سميد ناعم فقط.
course: main
serves: 4
minutes: {prep: 25, cook: 15}
picture: fritters golden ring
steps:
- do: ننظف الحبار ونقطعه حلقات، ونقشر الروبيان، ونجففهما مع السمك الصغير تمامًا.
  add: [squid 450 g, shrimp 350 g, whitebait 200 g optional]
  skill: [clean-seafood]
- do: نقلّبها في السميد وننفضها في منخل.
  add: [fine-semolina 150 g or rice-flour]
- do: نقليها دفعات صغيرة في زيت غزير حرارته 185 درجة، 3 دقائق للدفعة.
  add: [vegetable-oil]
  timer: 3
  skill: [deep-fry]
  cue: تصير ذهبية فاتحة مقرمشة.
- do: نملّحها ونقدمها فورًا مع الليمون.
  add: [salt 0.75 tsp, lemon 1 optional]
