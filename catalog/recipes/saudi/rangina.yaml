title: رنقينة
aliases: [رنگينة, رانجينا, Rangina]
about: رطب يُصب عليه دقيق محمّر بالزبدة، حلوى موسم القيظ في البحرين والقطيف.
course: sweet
serves: 6
minutes: {prep: 20, cook: 12, wait: 30}
picture: tray-sweet brown
steps:
- do: ننزع نوى الرطب ونضع مكانه الجوز، ونرصه في طبق.
  add: [fresh-date 500 g, walnut 60 g optional]
- do: نحمّص الدقيق على نار هادئة 9 دقائق.
  add: [flour 120 g or rice-flour]
  timer: 9
  skill: [toast]
  cue: يصير ذهبيًا.
- do: نضيف الزبدة والهيل ونقلب 3 دقائق.
  add: [butter 120 g or vegan-butter, ground-cardamom 1 tsp]
  timer: 3
  skill: [melt]
  cue: يصير سائلًا ثخينًا.
- do: نصبه على الرطب ونرش القرفة، ونتركه 30 دقيقة.
  add: [cinnamon 0.5 tsp]
  wait: 30
