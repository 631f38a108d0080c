title: كروكانتي اللوز
aliases: [كروكان اللوز, Croccante di Mandorle]
about: لوح من اللوز والسكر المحروق يُباع في أعياد القرى.
course: sweet
serves: 8
minutes: {prep: 10, cook: 22, wait: 30}
equipment: [فرن]
picture: sweet-bites golden diamond
steps:
- do: نحمّص اللوز في فرن مسخّن مسبقًا على 170 درجة 10 دقائق ونبقيه دافئًا.
  add: [almond 300 g (مقشر)]
  timer: 10
  skill: [toast]
  cue: يصير ذهبيًا فاتحًا.
- do: نذيب السكر مع العسل وعصير الليمون على نار متوسطة 10 دقائق، ونهز القدر ولا نحرك.
  add: [sugar 250 g, honey 40 g, lemon-juice 1 tsp]
  timer: 10
  skill: [caramel]
  cue: يصير بلون العنبر.
- do: نقلّب فيه اللوز ونصبه على ورق الزبدة، ونسويه بملعقة معدنية دون لمسه فهو شديد السخونة، ونحززه بالسكين.
  add: [baking-paper 1]
- do: نتركه 30 دقيقة ثم نكسره.
  wait: 30
