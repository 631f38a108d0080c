title: شوكولاتة ساخنة إيطالية
aliases: [هوت شوكليت إيطالي, Cioccolata Calda]
about: تُقدم في مقاهي الشتاء كثيفة حتى تؤكل بالملعقة.
course: drink
serves: 3
minutes: {prep: 5, cook: 8}
picture: hot-drink dark
steps:
- do: نخلط الكاكاو والسكر والنشا، ونخفق معها الحليب البارد تدريجيًا.
  add: [cocoa 25 g, sugar 35 g, cornstarch 15 g, milk 500 ml or oat-milk]
  skill: [whisk]
- do: نحرك على نار متوسطة 6 دقائق.
  timer: 6
  skill: [thicken]
  cue: تغلي وتغلف الملعقة.
- do: نطفئ النار ونذيب فيها الشوكولاتة.
  add: [dark-chocolate 70 g or cocoa 15 g (مفرومة)]
  skill: [melt]
  cue: يصير الشراب أملس لامعًا.
