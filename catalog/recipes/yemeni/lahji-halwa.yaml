title: حلوى لحجية
aliases: [حلاوة مضروب, حلاوة صابون, Lahji Halwa]
about: حلوى نشا شفافة مطاطة تُضرب في قدور النحاس بمدينة الحوطة.
course: sweet
serves: 10
minutes: {prep: 15, cook: 65, wait: 180}
equipment: [قدر ثقيل]
picture: tray-sweet orange square
steps:
- do: نذيب النشا في الماء البارد مع الزعفران.
  add: [cornstarch 140 g, water 2 cup, saffron pinch]
- do: نغلي السكر والماء وعصير الليمون 12 دقيقة حتى 110 درجات.
  add: [sugar 500 g, water 1.5 cup, lemon-juice 1 tbsp]
  timer: 12
  skill: [sugar-stages]
  cue: يمتد خيطًا.
- do: نقلّب النشا المذاب ونصبه على القطر ببطء، ونحرك على نار هادئة 20 دقيقة.
  timer: 20
  skill: [thicken]
  cue: يصير شفافًا.
- do: نضيف زيت السمسم ملعقة بعد ملعقة ونضرب 30 دقيقة، ثم نضيف الهيل.
  add: [sesame-oil 100 ml or vegetable-oil (غير محمص), ground-cardamom 1.5 tsp]
  timer: 30
  cue: تنفصل الحلوى عن القدر.
- do: نفردها في صينية مدهونة بالزيت ونتركها 3 ساعات ثم نقطعها.
  add: [vegetable-oil 1 tsp]
  wait: 180
  skill: [set]
