title: طاجين بوزروك
aliases: [بوزروك مشرمل, بلح البحر بالشرمولة, Moroccan Mussel Tagine]
about: بوزروك بلح البحر الذي يُجمع من صخور الأطلسي، ويُطبخ مقشرًا في طماطم حارة.
course: main
serves: 4
minutes: {prep: 30, cook: 32}
picture: tagine red
steps:
- do: نفرك بلح البحر وننزع لحاه، ونرمي المكسور والمفتوح الذي لا ينغلق بالنقر.
  add: [mussel 2 kg]
  skill: [clean-seafood]
- do: نغطيه في قدر مع الماء على نار قوية 7 دقائق، ثم نخرجه من أصدافه ونرمي ما بقي مغلقًا.
  add: [water 100 ml]
  timer: 7
  skill: [steam]
  cue: تنفتح الأصداف.
- do: نطهو الطماطم والفلفل الرومي مع زيت الزيتون والثوم والبهارات والملح 15 دقيقة.
  add: [tomato 4 (مبشورة), green-bell-pepper 1 (مفروم), olive-oil 4 tbsp, garlic 5, paprika 2 tsp, cumin 1.5 tsp, chili-powder 0.25 tsp, salt 0.25 tsp]
  timer: 15
  skill: [reduce]
  cue: تثخن الصلصة.
- do: نضيف بلح البحر والكزبرة الخضراء والليمون المخلل، ونطهو على نار هادئة 10 دقائق.
  add: [cilantro 0.5 (مفرومة), preserved-lemon 0.5]
  timer: 10
  cue: تغلّفه الصلصة.
