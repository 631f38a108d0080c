title: سمسمية المولد
aliases: [سمسمية مصرية, حلاوة السمسم, Egyptian Semsemeya]
about: ألواح سمسم رقيقة مقرمشة، لا تخلو منها علبة حلاوة المولد.
course: sweet
serves: 10
minutes: {prep: 15, cook: 20, wait: 20}
equipment: [ميزان حرارة للسكر, نشابة]
picture: sweet-bites golden finger
steps:
- do: نحمّص السمسم على نار هادئة 6 دقائق ونبقيه دافئًا.
  add: [sesame 300 g]
  timer: 6
  skill: [toast]
  cue: يصير ذهبيًا فاتحًا.
- do: نغلي السكر والجلوكوز والماء وعصير الليمون دون تقليب نحو 12 دقيقة.
  add: [sugar 200 g, glucose-syrup 100 g, water 60 ml, lemon-juice 1 tsp]
  timer: 12
  skill: [sugar-stages]
  cue: يبلغ 150 درجة وتنكسر قطرته في الماء البارد.
- do: نقلّب فيه السمسم سريعًا، ونفرده بالنشابة بين ورقتي زبدة مدهونتين بالزيت دون لمسه، فهو حارق.
  add: [baking-paper 2, vegetable-oil 1 tsp]
- do: نقطّعه وهو دافئ، ونتركه 20 دقيقة ليتصلب.
  wait: 20
