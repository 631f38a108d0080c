title: لدو موتيشور
aliases: [لدو برتقالي, بوندي لادو, Motichoor Laddu]
about: معنى اسمه فتات اللؤلؤ، قطرات مقلية دقيقة تُشرَّب القطر وتُجمع كرات.
course: sweet
serves: 8
minutes: {prep: 40, cook: 30, wait: 30}
equipment: [مغرفة بثقوب دقيقة]
picture: sweet-bites orange ball
steps:
- do: نخفق دقيق الحمص والملون مع الماء خليطًا سائلًا أملس.
  add: [chickpea-flour 200 g, food-colouring pinch optional (برتقالي), water 230 ml]
  skill: [mix-batter]
- do: نصبه عبر المغرفة فوق سمن غزير على 180 درجة ونطرقها لتتساقط القطرات، ونقلي كل دفعة دقيقة، ونمسح المغرفة بين الدفعات.
  add: [ghee or vegetable-oil (للقلي)]
  timer: 1
  skill: [pipe-fry]
  cue: تتماسك القطرات دون أن تسمرّ.
- do: نغلي السكر والماء والزعفران والهيل 5 دقائق.
  group: للقطر
  add: [sugar 260 g, water 170 ml, saffron pinch, ground-cardamom 0.5 tsp]
  timer: 5
  skill: [syrup]
  cue: يلزج قبل أن يكوّن خيطًا.
- do: نقلّب فيه القطرات على نار هادئة دقيقتين.
  timer: 2
  cue: تتشرب معظمه.
- do: نغطيها 30 دقيقة، ثم نضيف بذور البطيخ ونضغطها كرات.
  add: [melon-seed 1 tbsp]
  wait: 30
  skill: [shape-balls]
