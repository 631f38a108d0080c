title: عسلية
aliases: [عسلية بالسمسم, حلاوة العسل الأسود, Asaleya]
about: عسل أسود يُعقد ويُشد حتى يشقرّ، ويباع عيدانًا أمام المدارس وفي القطارات.
course: sweet
serves: 8
minutes: {prep: 30, cook: 18, wait: 20}
equipment: [ميزان حرارة للسكر, قفاز للحرارة]
picture: sweet-bites golden finger
steps:
- do: نغلي العسل الأسود والسكر وعصير الليمون في قدر عميقة على نار متوسطة نحو 18 دقيقة.
  add: [molasses 300 g, sugar 100 g, lemon-juice 1 tsp]
  timer: 18
  skill: [sugar-stages]
  cue: يبلغ 138 درجة وتتصلب قطرته في الماء البارد.
- do: نصبه على رخامة مدهونة بالزيت، ونطوي أطرافه بمكشطة حتى يفتر ويتماسك.
  add: [vegetable-oil 1 tbsp]
- do: نشده ونطويه مرارًا بقفاز مدهون حتى يصير أشقر لامعًا.
- do: نفتله حبالًا ندحرجها في السمسم ونقصها، ونتركها 20 دقيقة لتتصلب.
  add: [sesame 4 tbsp optional (محمص)]
  wait: 20
