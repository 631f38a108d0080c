title: بسبوسة مصرية
aliases: [بسبوسة, بسبوسة مرملة, Basbousa]
about: بسبوسة الحلواني رقيقة طرية بلا بيض، يُبس سميدها بالسمن ولا يُعجن.
course: sweet
labels: [classic, ramadan]
serves: 10
minutes: {prep: 15, cook: 35, wait: 75}
equipment: [فرن, صينية قطرها 30 سم]
picture: tray-sweet golden diamond
steps:
- do: نغلي السكر والماء وعصير الليمون 8 دقائق.
  group: للقطر
  add: [sugar 300 g, water 250 ml, lemon-juice 1 tsp]
  timer: 8
  skill: [syrup]
  cue: يصير قطرًا خفيفًا.
- do: نخلط السميد والسكر وجوز الهند والبيكنج باودر، ونبسّها بالسمن المذاب.
  group: للبسبوسة
  add: [semolina 400 g, sugar 140 g, desiccated-coconut 40 g, baking-powder 0.5 tsp, ghee 140 g]
  skill: [rub-in]
- do: نضيف الزبادي والعسل ونقلّب حتى تختلط فقط.
  add: [yogurt 170 g or milk 150 ml, honey 1 tbsp]
- do: نسوّيها في صينية مدهونة بالسمن ونزيّنها باللوز، ونبرّدها 15 دقيقة.
  add: [ghee 1 tbsp, almond 30 g optional]
  wait: 15
- do: نخبزها في فرن مسخّن مسبقًا على 190 درجة 27 دقيقة.
  timer: 27
  skill: [bake]
  cue: تتحمر الحواف ويصير الوجه ذهبيًا.
- do: نسقيها فورًا بالقطر الدافئ، ونتركها ساعة قبل التقطيع.
  wait: 60
