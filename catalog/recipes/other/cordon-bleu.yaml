title: كوردون بلو
aliases: [كوردن بلو, رول الدجاج بالجبن, Chicken Cordon Bleu]
about: صدر دجاج مرقوق يُلف على الجبن، وأصل الطبق سويسري.
course: main
labels: [kids, guests]
serves: 4
minutes: {prep: 35, cook: 24, wait: 30}
equipment: [فرن]
picture: cutlet golden finger
steps:
- do: نفتح الصدور وندقها بسمك نصف سنتيمتر، ونتبّلها بالملح والفلفل الأسود.
  add: [chicken-breast 700 g, salt 0.75 tsp, black-pepper 0.5 tsp]
- do: نضع عليها الديك الرومي المدخن والجبن، ونطوي الجانبين ونلفها بإحكام ونبرّدها 30 دقيقة.
  add: [smoked-turkey 4 optional, emmental 140 g]
  wait: 30
  skill: [stuff]
- do: نغلّفها بالدقيق ثم البيض ثم البقسماط.
  add: [flour 50 g or rice-flour, egg 2, breadcrumb 130 g or gluten-free-breadcrumb]
  skill: [bread-coat]
- do: نحمّرها في الزيت 6 دقائق مع التقليب.
  add: [vegetable-oil 0.5 cup]
  timer: 6
  cue: تصير ذهبية.
- do: نكملها في فرن مسخّن على 190 درجة 18 دقيقة.
  timer: 18
  cue: يبلغ وسطها 74 درجة.
