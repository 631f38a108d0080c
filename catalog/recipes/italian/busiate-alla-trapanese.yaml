title: بوزياتي ببيستو الطماطم واللوز
aliases: [باستا ترابانيزي, Busiate alla Trapanese]
about: لوالب من تراباني تُلف على عود، وصلصتها نيئة تُدق في الهاون.
course: main
serves: 4
minutes: {prep: 70, cook: 15, wait: 30}
equipment: [هاون, عود خشبي رفيع]
picture: short-pasta orange spiral
steps:
- do: نعجن السميد والماء حتى تنعم العجينة، ونغطيها 30 دقيقة.
  add: [fine-semolina 400 g, water 200 ml]
  wait: 30
  skill: [knead]
- do: نفتلها خيوطًا بسمك 4 مم وطول 12 سم. نلف كل خيط مائلًا حول العود وندحرجه برفق، ثم نسحب العود.
  skill: [fresh-pasta]
- do: ندق الثوم واللوز والريحان والملح، ثم نضيف الطماطم وزيت الزيتون وندق حتى تصير صلصة خشنة.
  add: [garlic 2, almond 60 g or sunflower-seed (مقشر), basil 40 g, salt 0.75 tsp, tomato 350 g (مقشرة), olive-oil 5 tbsp]
  skill: [pound]
- do: نسلق اللوالب في ماء مغلي مملح 5 دقائق، ونخلطها بالصلصة بعيدًا عن النار ونرش البيكورينو.
  add: [pecorino 40 g optional]
  timer: 5
  skill: [boil-pasta]
  cue: تطفو وينضج قلبها.
