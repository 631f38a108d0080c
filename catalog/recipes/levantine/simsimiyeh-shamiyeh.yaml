title: سمسمية شامية بالعسل
aliases: [سمسمية شامية, Levantine Sesame Candy]
about: ألواح سمسم بالعسل، تُباع في أسواق صيدا ودمشق القديمة.
course: sweet
serves: 10
minutes: {prep: 15, cook: 18, wait: 30}
equipment: [ميزان حرارة, شوبك]
picture: sweet-bites golden diamond
steps:
- do: نحمّص السمسم على نار متوسطة 7 دقائق.
  add: [sesame 300 g]
  timer: 7
  skill: [toast]
  cue: يصير ذهبيًا.
- do: نغلي السكر والعسل والماء وعصير الليمون نحو 10 دقائق.
  add: [sugar 170 g, honey 100 g, water 4 tbsp, lemon-juice 1 tsp]
  timer: 10
  skill: [sugar-stages]
  cue: يبلغ 140 درجة.
- do: نقلّب فيه السمسم، ونرقّه فورًا بين ورقتي زبدة دون لمسه باليد.
  add: [baking-paper 2]
- do: نقطّعه دافئًا ونتركه 30 دقيقة.
  wait: 30
  skill: [set]
