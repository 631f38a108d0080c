title: طعمية محشية
aliases: [طعمية محشية بالشطة, فلافل إسكندراني محشية, Stuffed Taameya]
about: قرص طعمية كبير في قلبه خلطة حارة من البصل والطماطم والشطة.
course: breakfast
serves: 5
minutes: {prep: 40, cook: 25, wait: 600}
equipment: [محضرة طعام]
picture: fritters brown dome
steps:
- do: ننقع الفول المدشوش في الثلاجة 10 ساعات ونصفيه جيدًا.
  add: [split-fava-bean 350 g]
  wait: 600
  skill: [soak]
- do: نفرمه ناعمًا مع الكراث والكزبرة الخضراء والثوم، ثم نخفقه مع الملح والكمون والبيكربونات.
  add: [baladi-leek 130 g, cilantro 1, garlic 4, salt 1.5 tsp, cumin 1.5 tsp, baking-soda 0.5 tsp]
  skill: [blend]
- do: نخلط البصل والطماطم والفلفل الحار بالشطة والملح، ونصفيها من مائها.
  group: للحشو والقلي
  add: [onion 1 (مفروم), tomato 1 (مفرومة بلا بذور), green-chili 2 (مفروم), chili-flakes 1 tsp, salt 0.25 tsp]
- do: نبسط قليلًا من العجينة على كف مبللة ونضع الحشو في وسطه، ونغطيه بطبقة أخرى ونرشه بالسمسم.
  add: [sesame 3 tbsp optional]
  skill: [stuff]
- do: نقلي الأقراص في زيت غزير على 170 درجة 4 دقائق لكل وجه.
  add: [vegetable-oil]
  timer: 4
  skill: [deep-fry]
  cue: القرص بني وناضج من الداخل.
