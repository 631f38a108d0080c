title: مطيشة معسلة
aliases: [مربى الطماطم المغربي, Moroccan Sweet Tomato Jam]
about: طماطم تُعقد بالعسل والقرفة، وتوضع بين سلطات الأعراس.
course: salad
serves: 6
minutes: {prep: 20, cook: 60}
picture: dip red
steps:
- do: نقشّر الطماطم وننزع بذورها ونفرمها.
  add: [tomato 1.5 kg]
  skill: [chop]
- do: نطهوها مع الزيت والملح والزعفران على نار متوسطة 40 دقيقة.
  add: [vegetable-oil 3 tbsp, salt 0.5 tsp, saffron pinch]
  timer: 40
  skill: [reduce]
  cue: يتبخر ماؤها كله.
- do: نضيف العسل والقرفة ونحرّك على نار هادئة 20 دقيقة.
  add: [honey 4 tbsp, cinnamon 1.5 tsp]
  timer: 20
  cue: تغمق وتلمع.
- do: نعطّرها بماء الزهر، ونقدمها باردة وعليها السمسم.
  add: [orange-blossom-water 2 tsp, sesame 1 tbsp optional]
