title: صوص الكراميل
aliases: [صلصة الكراميل, صوص توفي, Caramel Sauce]
about: سكر مكرمل توقف الكريمة طبخه، ويثخن كلما برد.
course: sauce
labels: [classic]
serves: 10
minutes: {prep: 5, cook: 13}
picture: sauce brown
steps:
- do: نغلي السكر والماء في قدر عميق على نار متوسطة دون تحريك نحو 11 دقيقة.
  add: [sugar 200 g, water 60 ml]
  timer: 11
  skill: [caramel]
  cue: يصير كهرمانيًا.
- do: نبعده عن النار ونخفق فيه الزبدة ثم الكريمة الدافئة بحذر، فهو يفور.
  add: [butter 60 g or vegan-butter, whipping-cream 150 ml or coconut-cream]
- do: نعيده إلى نار هادئة دقيقة ونضيف الملح، ونحفظه في الثلاجة بعد أن يبرد.
  add: [salt 0.5 tsp]
  timer: 1
  cue: يصير أملس.
