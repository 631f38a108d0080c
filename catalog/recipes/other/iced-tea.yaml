title: آيس تي
aliases: [ايس تي بالليمون, شاي مثلج, شاي بارد, Iced Tea]
about: شاي بارد بالليمون، يُنقع مركّزًا ثم يُخفف فلا يضعفه الثلج.
course: drink
serves: 4
minutes: {prep: 5, cook: 4, wait: 64}
picture: cold-drink brown
steps:
- do: نسخّن الماء على نار عالية نحو 4 دقائق.
  add: [water 500 ml]
  timer: 4
  skill: [boil]
  cue: يغلي بفقاعات كبيرة.
- do: نطفئ النار وننقع فيه الشاي 4 دقائق.
  add: [tea 4 tsp]
  wait: 4
  skill: [infuse]
  cue: يصير لونه أحمر داكنًا.
- do: نصفّيه في إبريق يتحمل الحرارة ونذيب فيه السكر، ثم نضيف الماء البارد وعصير الليمون.
  add: [sugar 4 tbsp or honey 3 tbsp, water 400 ml (بارد), lemon-juice 3 tbsp]
- do: نبرّده في الثلاجة ساعة.
  wait: 60
- do: نصبه في كؤوس مملوءة بالثلج، ونزيّنه بشرائح الخوخ والنعناع.
  add: [ice, peach 1 optional, mint 5 g optional]
