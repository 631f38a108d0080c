title: سكريبيلي بالمرق
aliases: [شوربة لفائف الكريب, Scrippelle Mbusse]
about: رقائق من تيرامو تُلف على الجبن ثم تُبلل بمرق الدجاج.
course: soup
serves: 4
minutes: {prep: 20, cook: 30, wait: 30}
picture: noodle-soup golden finger
steps:
- do: نخفق البيض والدقيق، ونضيف الماء تدريجيًا حتى ينعم الخليط، ونريحه 30 دقيقة.
  add: [egg 4, flour 100 g or gluten-free-flour, water 220 ml]
  wait: 30
  skill: [mix-batter]
- do: نمسح مقلاة ساخنة بزيت الزيتون، ونصب قليلًا من الخليط ونديرها ليصير غشاء رقيقًا. نطهوه دقيقة لكل وجه ونكرر.
  add: [olive-oil 1 tbsp]
  timer: 1
  skill: [griddle]
  cue: تنفصل الأطراف دون أن تتحمر.
- do: نرش كل رقاقة بالبيكورينو وجوزة الطيب، ونلفها بإحكام ونصفّها في أطباق عميقة.
  add: [pecorino 100 g, nutmeg pinch]
- do: نغلي المرق مع الملح 3 دقائق ونصبه فوق اللفائف.
  add: [chicken-stock 1.2 l, salt 0.75 tsp]
  timer: 3
  skill: [boil]
  cue: يغلي المرق بقوة.
