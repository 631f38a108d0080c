title: مشطاح جنوبي
aliases: [مشاطيح, مشطاح بالجريش, Mishtah]
about: خبز جنوب لبنان في رمضان، فيه جريش القمح واليانسون.
course: bread
serves: 6
minutes: {prep: 30, cook: 24, wait: 140}
equipment: [فرن]
picture: flatbread brown oval
steps:
- do: ننقع الجريش في الماء المغلي ساعة ثم نصفيه.
  add: [cracked-wheat 80 g (ناعم), water]
  wait: 60
  skill: [soak]
- do: نعجنه مع الدقيق والخميرة واليانسون والسمسم والملح والماء الدافئ وزيت الزيتون.
  add: [flour 450 g, yeast 2 tsp, anise 1 tbsp, sesame 2 tbsp optional, salt 1.5 tsp, water 280 ml, olive-oil 3 tbsp]
  skill: [knead]
- do: نتركها تختمر 80 دقيقة.
  wait: 80
  skill: [proof]
- do: نبسطها بالأصابع أرغفة بيضاوية، ونخبزها على دفعتين في فرن مسخَّن إلى 240 درجة 12 دقيقة.
  timer: 12
  skill: [shape-dough, bake]
  cue: تتحمر من الوجهين.
