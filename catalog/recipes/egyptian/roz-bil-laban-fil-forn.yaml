title: أرز باللبن في الفرن
aliases: [رز بلبن مصري, رز بلبن فرن, Egyptian Baked Rice Pudding]
about: طبق محلات الألبان، أرز بالحليب يُحمّر وجهه ثم يُقدَّم مثلجًا.
course: sweet
serves: 6
minutes: {prep: 8, cook: 48, wait: 180}
equipment: [فرن, أطباق فخار]
picture: pudding white
steps:
- do: نطبخ الأرز المغسول في الماء على نار هادئة 12 دقيقة.
  add: [short-grain-rice 0.5 cup, water 1.25 cup]
  timer: 12
  skill: [simmer]
  cue: يتشرب الماء.
- do: نضيف الحليب ونتركه 20 دقيقة مع التقليب.
  add: [milk 1 l or coconut-milk]
  timer: 20
  cue: يلين الأرز تمامًا.
- do: نضيف السكر والفانيليا والنشا مذابًا في الماء، ونقلّب 5 دقائق.
  add: [sugar 130 g, vanilla 1 tsp, cornstarch 2 tbsp, water 4 tbsp]
  timer: 5
  skill: [thicken]
  cue: يثخن.
- do: نصبه في الأطباق ونمسح وجهه بالقشطة، ونضعه تحت شواية الفرن 8 دقائق.
  add: [qishta 4 tbsp optional]
  timer: 8
  skill: [broil]
  cue: تظهر بقع بنية.
- do: نبرّده في الثلاجة 3 ساعات.
  wait: 180
