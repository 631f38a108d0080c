title: حلوى عمانية
aliases: [الحلوى العمانية, حلوى مسقط, Omani Halwa]
about: حلوى تُحرَّك طويلًا في مرجل نحاسي، وتُقدَّم مع القهوة في كل مجلس عماني.
course: sweet
serves: 12
minutes: {prep: 20, cook: 100, wait: 180}
equipment: [قدر ثقيل]
picture: pudding dark
steps:
- do: نذيب النشا في الماء البارد ونصفيه، وننقع الزعفران في ماء الورد.
  add: [tapioca-starch 200 g or cornstarch, water 2 cup, saffron pinch, rose-water 100 ml]
- do: نغلي السكر بنوعيه مع الماء 15 دقيقة ونرفع رغوته.
  add: [brown-sugar 400 g, sugar 250 g, water 3 cup]
  timer: 15
  skill: [syrup]
  cue: يصفو القطر ويثخن قليلًا.
- do: نصب النشا ببطء ونحرك دون توقف على نار هادئة 30 دقيقة، ونحذر الرذاذ الساخن.
  timer: 30
  skill: [thicken]
  cue: يصير الخليط شفافًا.
- do: نضيف السمن على دفعات ونواصل التحريك 45 دقيقة.
  add: [ghee 150 g or coconut-oil]
  timer: 45
  skill: [sugar-stages]
  cue: تلمع الحلوى وتنفصل عن القدر كتلة مطاطة.
- do: نضيف الهيل وجوزة الطيب وماء الورد بزعفرانه ونحرك 10 دقائق.
  add: [ground-cardamom 2 tsp, nutmeg 0.25 tsp]
  timer: 10
  cue: تتشرب السائل.
- do: نصبها في أوعية ونزينها باللوز، ونتركها 3 ساعات.
  add: [sliced-almond 50 g optional]
  wait: 180
  skill: [set]
