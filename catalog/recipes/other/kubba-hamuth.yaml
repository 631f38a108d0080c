title: كبة حامض شلغم
aliases: [كبة حامض, حامض شلغم, Kubba Hamuth]
about: كبة من دقيق الأرز تُسلق في حساء اللفت والسلق الحامض، وهي أكلة الشتاء البغدادية.
course: main
serves: 6
minutes: {prep: 60, cook: 55}
picture: soup red ball
steps:
- do: نعجن دقيق الأرز مع اللحم البقري والملح، ونضيف الماء تدريجيًا حتى تلين العجينة.
  add: [rice-flour 2 cup (خشن), minced-beef 250 g (بلا دهن), salt 1 tsp, water 0.75 cup]
- do: نخلط لحم الغنم بالبصل والبقدونس والبهارات والملح.
  add: [minced-lamb 300 g, onion 1 (مفروم ومعصور), parsley 0.5, mixed-spice 2 tsp, salt 0.5 tsp]
- do: نجوّف قطعًا بحجم الجوزة ونحشوها ونغلقها كرات، ونبقي قطعة عجين للحساء.
  skill: [shape-kibbeh]
- do: نشوّح البصل واللفت في الزيت، ونضيف معجون الطماطم والماء والملح ونغطيها على نار هادئة 25 دقيقة.
  add: [onion 1 (مفروم), turnip 4 (شرائح), vegetable-oil 2 tbsp, tomato-paste 4 tbsp, water 2.25 l, salt 2 tsp]
  timer: 25
  cue: يلين اللفت.
- do: نذيب قطعة العجين في الحساء، ونضيف السلق وعصير الليمون والنعناع، ثم نُنزل الكبة ونطبخها على نار هادئة 25 دقيقة.
  add: [chard 1 (مفروم), lemon-juice 6 tbsp, dried-mint 1 tbsp]
  timer: 25
  cue: تطفو الكبة ولا أثر للون الوردي في حشوتها.
