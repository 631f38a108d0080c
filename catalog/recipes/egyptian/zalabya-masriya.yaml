title: زلابية مصرية
aliases: [لقمة القاضي المصرية, زلابيا بالسكر البودرة, Egyptian Zalabya]
about: كرات تُقلى مرتين لتبقى مقرمشة، وتُباع في المصايف بالسكر البودرة.
course: sweet
labels: [ramadan]
serves: 6
minutes: {prep: 20, cook: 22, wait: 60}
picture: fried-sweet golden ball
steps:
- do: نضرب الدقيق والنشا والخميرة والسكر والملح بالماء الدافئ حتى يصير عجينًا رخوًا مطاطًا، ونخمّره ساعة.
  add: [flour 260 g, cornstarch 3 tbsp, yeast 2 tsp, sugar 2 tsp, salt pinch, water 280 ml]
  wait: 60
  skill: [mix-batter, proof]
- do: نفرغه من الهواء، ونسقط منه كرات بملعقة مدهونة في زيت غزير على 160 درجة، ونقلّبها 3 دقائق ثم نرفعها.
  add: [vegetable-oil]
  timer: 3
  skill: [deep-fry]
  cue: تنتفخ وتصفرّ.
- do: نعيدها إلى الزيت على 185 درجة دقيقتين.
  timer: 2
  cue: تصير ذهبية صلبة القشرة.
- do: نقلّبها في القطر البارد، ونرشها بالسكر البودرة والقرفة.
  add: [sugar-syrup 1 cup, powdered-sugar 2 tbsp, cinnamon 0.5 tsp optional]
