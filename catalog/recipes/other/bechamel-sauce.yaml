title: صلصة البشاميل
aliases: [بشاميل, وايت صوص, صوص أبيض, صلصة بيضاء, Bechamel Sauce]
about: الصلصة البيضاء الأساسية، قوامها وزنان متساويان من الزبدة والدقيق.
course: sauce
labels: [classic]
serves: 6
minutes: {prep: 5, cook: 12}
picture: sauce white
steps:
- do: نذيب الزبدة ونقلّب فيها الدقيق دقيقتين.
  add: [butter 60 g or olive-oil, flour 60 g or rice-flour]
  timer: 2
  skill: [roux]
  cue: يرغي دون أن يتلون.
- do: نصب الحليب تدريجيًا مع الخفق، ونطبخها على نار هادئة 10 دقائق.
  add: [milk 750 ml or soy-milk]
  timer: 10
  cue: تغلّف ظهر الملعقة.
- do: نتبّلها بالملح والفلفل الأبيض وجوزة الطيب.
  add: [salt 0.75 tsp, white-pepper 0.25 tsp, nutmeg pinch]
