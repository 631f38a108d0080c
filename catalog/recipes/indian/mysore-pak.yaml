title: ميسور باك
aliases: [حلاوة ميسور, Mysore Pak]
about: حلوى من دقيق الحمص والسمن، ابتُكرت في مطبخ قصر ميسور.
course: sweet
serves: 10
minutes: {prep: 15, cook: 24, wait: 60}
equipment: [قالب صغير عميق]
picture: sweet-bites golden square
steps:
- do: نحمّص دقيق الحمص على نار هادئة 4 دقائق، ثم ننخله ونخلطه بنصف السمن، ونبقي الباقي ساخنًا.
  add: [chickpea-flour 130 g, ghee 240 g (ذائب)]
  timer: 4
  skill: [toast]
  cue: تزول رائحته النيئة.
- do: نغلي السكر والماء في قدر ثقيلة 6 دقائق.
  add: [sugar 280 g, water 110 ml]
  timer: 6
  skill: [sugar-stages]
  cue: يبلغ 110 درجات ويكوّن خيطًا واحدًا.
- do: نصب الخليط ونحرّك على نار هادئة 12 دقيقة، ونسقيه باقي السمن دفعة بعد دفعة كلما تشربه.
  timer: 12
  cue: يرغو ويترك جوانب القدر كتلة واحدة.
- do: نصبه فورًا في القالب المدهون بالسمن دون ضغط، ونقطعه وهو دافئ، ثم نتركه ساعة قبل فصل القطع.
  add: [ghee 1 tsp (للقالب)]
  wait: 60
