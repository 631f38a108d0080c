title: سحلب مصري
aliases: [سحلب القهوة بالسوداني, Egyptian Sahlab]
about: سحلب المقاهي الثقيل، يُغطى بالسوداني والسمسم وجوز الهند ويؤكل بالملعقة.
course: drink
serves: 4
minutes: {prep: 5, cook: 9}
picture: hot-drink white
steps:
- do: نذيب النشا والسكر في الحليب البارد.
  add: [cornstarch 5 tbsp, sugar 4 tbsp, milk 4 cup or oat-milk or rice-milk]
  skill: [whisk]
- do: نقلّبه على نار متوسطة 9 دقائق، ثم نضيف الفانيليا.
  add: [vanilla 0.5 tsp]
  timer: 9
  skill: [thicken]
  cue: يغلي ويغلف الملعقة.
- do: نصبه وننثر جوز الهند والفول السوداني والسمسم والزبيب.
  add: [desiccated-coconut 2 tbsp, peanut 3 tbsp optional, sesame 1 tbsp optional, raisin 2 tbsp]
