title: قشطة بيتية
aliases: [قشطة الحلويات, قشطة عربية, Ashta]
about: حشوة الحلويات الشامية، تجمع خثارة الحليب مع كريمة معقودة بالنشا.
course: sweet
serves: 8
minutes: {prep: 15, cook: 25, wait: 120}
picture: pudding white
steps:
- do: نسخّن الحليب 12 دقيقة حتى يقارب الغليان، ثم نضيف الخل ونطفئ النار.
  add: [milk 1.5 l, vinegar 3 tbsp]
  timer: 12
  skill: [curdle]
  cue: تنفصل الخثارة عن المصل.
- do: نجمع الخثارة بمصفاة ناعمة.
  skill: [drain]
- do: نذيب النشا والسكر في الحليب والكريمة، ونحرّك على النار 8 دقائق.
  add: [cornstarch 35 g, sugar 1 tbsp, milk 250 ml, whipping-cream 250 ml]
  timer: 8
  skill: [thicken]
  cue: يثخن الخليط.
- do: نخلطه بالخثارة وماء الزهر ونبرّده ساعتين، ونقدّمه مع العسل.
  add: [orange-blossom-water 1 tbsp, honey 4 tbsp optional]
  wait: 120
  skill: [set]
