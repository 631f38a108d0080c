title: مديدة حلبة
aliases: [مديدة, مديدة الحلبة السودانية, Madeedat Hilba]
about: عصيدة حلوة خفيفة بالحلبة والحليب، تُقدّم في السودان للنفساء وفي البرد.
course: sweet
serves: 4
minutes: {prep: 5, cook: 27}
picture: porridge cream
steps:
- do: نغلي الحلبة في الماء 15 دقيقة.
  add: [fenugreek-seed 1.5 tbsp, water 2 cup]
  timer: 15
  cue: تنتفخ الحبات وتلين.
- do: نذيب الدقيق في الحليب البارد، ونصبه عليها مع السكر ونحرّك 12 دقيقة.
  add: [flour 70 g or millet-flour, milk 2.5 cup or rice-milk, sugar 5 tbsp]
  timer: 12
  skill: [thicken]
  cue: تثخن ويزول طعم الدقيق.
- do: نصبها في صحون ونضع عليها السمن.
  add: [ghee 1 tbsp optional]
