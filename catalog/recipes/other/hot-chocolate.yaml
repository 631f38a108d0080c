title: شوكولاتة ساخنة
aliases: [هوت شوكليت, كاكاو بالحليب, كاكاو, Hot Chocolate]
about: تجمع الكاكاو والشوكولاتة، ويعطيها قليل من النشا قوام المقاهي.
course: drink
labels: [classic, kids]
serves: 2
minutes: {prep: 5, cook: 6}
picture: hot-drink brown
steps:
- do: نخفق الكاكاو والسكر والنشا في الحليب البارد.
  add: [cocoa 2 tbsp, sugar 1.5 tbsp, cornstarch 1 tsp, milk 480 ml or rice-milk]
  skill: [whisk]
- do: نحرّكه على نار متوسطة 6 دقائق.
  timer: 6
  cue: يبدأ يغلي ويثخن قليلًا.
- do: نطفئ النار ونذيب فيه الشوكولاتة.
  add: [dark-chocolate 50 g optional]
