title: ليمون معصفر
aliases: [ليمون مخلل بالعصفر وحبة البركة, Egyptian Safflower Pickled Limes]
about: ليمون بلدي صغير يُخلل بالعصفر وحبة البركة حتى تذوب قشرته.
course: side
serves: 20
minutes: {prep: 25, cook: 6, wait: 20160}
equipment: [برطمان معقم]
picture: pickles yellow ball
steps:
- do: نسلق الليمون 6 دقائق ثم نصفيه ونبرّده.
  add: [lime 750 g (بلدي أصفر القشرة)]
  timer: 6
  skill: [blanch]
  cue: تلين القشرة دون أن تنشق.
- do: نخلط الملح والعصفر وحبة البركة، ونشق كل ليمونة شقين متقاطعين ونرش داخلها منه.
  add: [salt 5 tbsp, safflower 3 tbsp, nigella 2 tbsp]
- do: نكبسه في البرطمان مع الفلفل الحار، ونغمره بعصير الليمون ثم طبقة من الزيت.
  add: [red-chili 3, lemon-juice 2 cup, vegetable-oil 3 tbsp]
- do: نتركه مغمورًا في الظل 14 يومًا، ثم نحفظه في الثلاجة.
  wait: 20160
  skill: [ferment]
