title: بازيلا ورز
aliases: [يخنة البازلاء والجزر, بزيلا, Bazella w Riz]
about: يخنة البازلاء والجزر التي يكبر عليها أطفال لبنان، وتُسكب فوق الأرز.
course: main
serves: 5
minutes: {prep: 15, cook: 95}
picture: stew red
steps:
- do: نحمّر اللحم والبصل في الزيت 8 دقائق.
  add: [stewing-beef 500 g, onion 1 (مفروم), vegetable-oil 2 tbsp]
  timer: 8
  skill: [brown]
  cue: يتحمر اللحم.
- do: نضيف الماء والقرفة ونطهو مغطى على نار هادئة 60 دقيقة.
  add: [water 1 l, cinnamon-stick 1]
  timer: 60
  skill: [simmer]
  cue: يطرى اللحم.
- do: نضيف الجزر والبازلاء ومعجون الطماطم والثوم والكزبرة والبهارات والملح، ونطهو 25 دقيقة.
  add: [carrot 3 (مكعبات), green-pea 600 g, tomato-paste 3 tbsp, garlic 4 (مهروس), cilantro 0.5 (مفرومة), seven-spice 1 tsp, salt 1.75 tsp]
  timer: 25
  skill: [stew]
  cue: يلين الجزر.
- do: نقدّمها فوق الأرز الساخن.
  add: [cooked-rice 750 g optional]
