title: موتشي بالفراولة
aliases: [موتشي, دايفوكو, موشي ياباني, Strawberry Mochi]
about: حلوى الربيع في اليابان، فراولة كاملة داخل عجين أرز مطاطي.
course: sweet
serves: 4
minutes: {prep: 30, cook: 15}
equipment: [قدر بخار]
picture: sweet-bites white ball
steps:
- do: نجفف الفراولة ونغلف كل حبة بمعجون الفاصوليا الحمراء.
  add: [strawberry 8, red-bean-paste 180 g]
- do: نخلط دقيق الأرز الدبق والسكر والماء في زبدية، ونبخّرها 15 دقيقة ونحرّك مرة.
  add: [glutinous-rice-flour 120 g, sugar 35 g, water 170 ml]
  timer: 15
  skill: [steam]
  cue: يصير العجين شبه شفاف.
- do: نقلبه على النشا ونقسمه حين يفتر، ونمد كل قطعة حول حبة ونقرص أسفلها.
  add: [cornstarch 40 g]
  skill: [shape-dough, stuff]
- do: نقدمه في يومه، ونقطعه صغيرًا للأطفال وكبار السن لأنه لزج قد يسبب الاختناق.
