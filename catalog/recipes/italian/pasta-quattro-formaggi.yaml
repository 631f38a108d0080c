title: باستا بالأجبان الأربعة
aliases: [مكرونة فور تشيز, كواترو فورماجي, Pasta ai Quattro Formaggi]
about: من الشمال الإيطالي، تجمع جبنًا حادًا وآخر طريًا وثالثًا يذوب ورابعًا معتقًا.
course: main
serves: 4
minutes: {prep: 10, cook: 20}
picture: short-pasta cream
steps:
- do: نسلق المعكرونة في ماء مغلي قليل الملح 10 دقائق.
  add: [penne 400 g or gluten-free-pasta, water, salt]
  timer: 10
  skill: [boil-pasta]
  cue: تلين وتبقى متماسكة.
- do: ندفئ الحليب على نار هادئة، ونذيب فيه الجبن الأزرق والماسكاربوني والإمنتال 5 دقائق مع التحريك دون غليان.
  add: [milk 180 ml, blue-cheese 90 g, mascarpone 80 g, emmental 90 g (مبشور)]
  timer: 5
  skill: [melt]
  cue: تصير الصلصة ملساء.
- do: نطفئ النار ونضيف المعكرونة والبارميزان والفلفل، ونقلّب ونقدم فورًا.
  add: [parmesan 60 g or pecorino, black-pepper 0.25 tsp]
