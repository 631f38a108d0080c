title: هريسة إسكندراني
aliases: [هريسة اسكندراني بالسوداني, Alexandrian Harissa Cake]
about: أسمك من البسبوسة وأغمق وجهًا، ويحملها المصيّفون معهم من الإسكندرية.
course: sweet
serves: 12
minutes: {prep: 15, cook: 55, wait: 120}
equipment: [فرن, صينية قطرها 26 سم]
picture: tray-sweet brown square
steps:
- do: نغلي السكر والماء وعصير الليمون 10 دقائق.
  group: للقطر
  add: [sugar 350 g, water 240 ml, lemon-juice 2 tsp]
  timer: 10
  skill: [syrup]
  cue: يغلف الملعقة.
- do: ندفئ الحليب والسكر والسمن والعسل 3 دقائق.
  group: للهريسة
  add: [milk 260 ml, sugar 200 g, ghee 160 g, honey 2 tbsp]
  timer: 3
  skill: [melt]
  cue: يذوب السكر دون غليان.
- do: نقلّب فيه السميد والدقيق وجوز الهند والبيكنج باودر، ونفرده في صينية مدهونة بالسمن ونغرس فيه الفول السوداني.
  add: [semolina 450 g, flour 60 g, desiccated-coconut 50 g, baking-powder 1 tsp, ghee 1 tbsp, peanut 70 g optional]
- do: نخبزها في فرن مسخّن مسبقًا على 185 درجة 40 دقيقة.
  timer: 40
  skill: [bake]
  cue: يصير وجهها بنيًا محمرًا.
- do: نسقيها ساخنة بالقطر، ونتركها ساعتين.
  wait: 120
