title: بودينغ ياباني
aliases: [بورين, Purin]
about: كاسترد المقاهي اليابانية، يُبخّر في أكواب فوق كراميل داكن.
course: sweet
serves: 4
minutes: {prep: 15, cook: 28, wait: 180}
picture: pudding yellow dome
steps:
- do: نطهو السكر مع نصف الماء 6 دقائق، ثم نضيف باقيه ساخنًا بحذر ونوزع الكراميل في أكواب تتحمل الحرارة.
  add: [sugar 60 g, water 2 tbsp]
  timer: 6
  skill: [caramel]
  cue: يصير بنيًا محمرًا.
- do: نخفق البيض والسكر والفانيليا، ونضيف الحليب دافئًا، ونصفيه في الأكواب.
  add: [egg 3, sugar 55 g, vanilla 0.5 tsp, milk 380 ml or coconut-milk]
- do: نضعها على فوطة في قدر به ماء ساخن إلى نصفها، ونطهوها على أهدأ نار 20 دقيقة بغطاء مكسو بقماش.
  timer: 20
  skill: [water-bath]
  cue: ترتج كتلة واحدة.
- do: نبرّدها 3 ساعات ثم نقلبها.
  wait: 180
