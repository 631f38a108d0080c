title: مقروض القيروان
aliases: [مقروض تونسي, مقروض مقلي, Kairouan Makroudh]
about: معيّنات سميد بالتمر تُنقش بطابع خشبي ثم تُقلى وتُعسّل.
course: sweet
serves: 14
minutes: {prep: 55, cook: 35, wait: 60}
equipment: [طابع مقروض]
picture: fried-sweet golden diamond
steps:
- do: نبسّ السميد بالزيت الدافئ والكركم والملح، ونتركه 60 دقيقة.
  add: [semolina 500 g, olive-oil 140 ml, turmeric 0.25 tsp, salt 0.25 tsp]
  wait: 60
- do: نغلي السكر والماء وعصير الليمون 12 دقيقة، ونضيف ماء الزهر.
  add: [sugar 400 g, water 250 ml, lemon-juice 1 tbsp, orange-blossom-water 1 tbsp]
  timer: 12
  cue: يثقل القطر.
- do: نعجن معجون التمر بالقرفة وبشر البرتقال ونبرمه حبالًا. نجمع السميد بالماء دون عجن.
  add: [date-paste 300 g, cinnamon 1 tsp, orange-zest 2 tsp, water 180 ml]
- do: نشكّل العجين أسطوانات نشقها ونغلقها على التمر، ثم نضغطها بالطابع ونقطعها معيّنات.
  skill: [mould-pastry]
- do: نقليها على دفعات في زيت غزير على 175 درجة 5 دقائق.
  add: [vegetable-oil]
  timer: 5
  skill: [deep-fry]
  cue: تصير ذهبية.
- do: نغمسها ساخنة في القطر ونصفيها، وننثر السمسم.
  add: [sesame 2 tbsp optional]
