title: مجلجل
aliases: [حلاوة جلجل, سمسمية يمنية, Mujaljal]
about: الجلجل هو السمسم في اليمن، ويُعقد بالسكر ألواحًا قاسية.
course: sweet
serves: 8
minutes: {prep: 10, cook: 16, wait: 30}
picture: sweet-bites golden square
steps:
- do: نحمّص السمسم على نار هادئة 6 دقائق.
  add: [sesame 250 g]
  timer: 6
  skill: [toast]
  cue: يصير ذهبيًا فاتحًا.
- do: نذيب السكر مع عصير الليمون على نار متوسطة 10 دقائق، ونهز القدر دون تحريك.
  add: [sugar 250 g, lemon-juice 1 tsp]
  timer: 10
  skill: [caramel]
  cue: يصير كهرمانيًا.
- do: نقلب فيه السمسم ونصبه على ورق زبدة مدهون بالزيت، ونفرده بالنشابة دون لمسه ونحززه.
  add: [baking-paper 2, vegetable-oil 1 tsp]
- do: نتركه 30 دقيقة ثم نكسره.
  wait: 30
  skill: [set]
