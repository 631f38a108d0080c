title: حلوى بحرينية
aliases: [حلوى المحرق, حلوى حمراء, Bahraini Halwa]
about: حلوى المحرق، ألين من العمانية وأفتح لونًا وأكثر مكسرات، وتُطبخ بالزيت.
course: sweet
serves: 12
minutes: {prep: 15, cook: 75, wait: 120}
equipment: [قدر ثقيل]
picture: pudding red
steps:
- do: نذيب النشا في الماء البارد مع الزعفران والملون.
  add: [cornstarch 160 g, water 2.5 cup, saffron pinch, food-colouring pinch optional]
- do: نغلي السكر والماء وعصير الليمون نحو 20 دقيقة حتى 108 درجات.
  add: [sugar 600 g, water 2 cup, lemon-juice 1 tbsp]
  timer: 20
  skill: [sugar-stages]
  cue: يمتد خيطًا قصيرًا.
- do: نحرك النشا المذاب ونصبه ببطء، ونحرك على نار هادئة 25 دقيقة.
  timer: 25
  skill: [thicken]
  cue: يصير شفافًا.
- do: نضيف الزيت على دفعات ونحرك 30 دقيقة، ثم الهيل وجوزة الطيب وماء الورد والكاجو واللوز.
  add: [corn-oil 140 ml, ground-cardamom 2 tsp, nutmeg 0.25 tsp, rose-water 4 tbsp, cashew 80 g optional, almond 60 g optional]
  timer: 30
  cue: تلمع وتنفصل عن القدر.
- do: نصبها في وعاء ونتركها ساعتين.
  wait: 120
  skill: [set]
