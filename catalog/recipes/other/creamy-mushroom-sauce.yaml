title: صوص المشروم
aliases: [صلصة الفطر, صوص الفطر بالكريمة, صوص الشامبينيون, Mushroom Sauce]
about: صوص فطر بالكريمة يُسكب على الستيك والدجاج والبطاطس المهروسة.
course: sauce
serves: 4
minutes: {prep: 8, cook: 15}
picture: sauce cream
steps:
- do: نحمّر الفطر في الزبدة على نار عالية 7 دقائق، ولا نقلّبه كثيرًا.
  add: [mushroom 250 g (شرائح), butter 30 g or olive-oil 2 tbsp]
  timer: 7
  skill: [saute]
  cue: يتبخر ماؤه وتتحمر حوافه.
- do: نهدئ النار ونضيف الثوم والزعتر البري المجفف ونقلّب دقيقة.
  add: [garlic 2 (مفروم), dried-thyme 0.25 tsp]
  timer: 1
  cue: تفوح رائحة الثوم.
- do: نذيب النشا في الماء البارد ونصبه مع الكريمة والملح والفلفل الأسود، ونتركه يغلي برفق 5 دقائق.
  add: [cornstarch 1 tsp, water 100 ml, cooking-cream 200 ml or oat-cream, salt 0.5 tsp, black-pepper 0.5 tsp]
  timer: 5
  skill: [thicken]
  cue: يثخن ويكسو الشرائح.
- do: نقدمه ساخنًا، ويبقى في الثلاجة 3 أيام.
