title: خبز البرغر المنزلي
aliases: [خبز برجر, عيش كايزر, Burger Buns]
about: خبز طري بالحليب والزبدة، يُغطى بعد خبزه لتلين قشرته.
course: bread
labels: [classic]
serves: 8
minutes: {prep: 30, cook: 16, wait: 120}
equipment: [فرن]
picture: buns golden dome
steps:
- do: نعجن الدقيق والخميرة والسكر والملح بالحليب الدافئ والبيض ثم الزبدة حتى تنعم.
  add: [flour 450 g, yeast 2 tsp, sugar 2 tbsp, salt 1.25 tsp, milk 240 ml or water 220 ml, egg 1, butter 45 g or vegetable-oil]
  skill: [knead]
- do: نغطيها 75 دقيقة.
  wait: 75
  skill: [proof]
- do: نكوّرها كرات مشدودة ونضغطها قليلًا في صينية، ونتركها 45 دقيقة.
  wait: 45
- do: ندهنها بالحليب ونرش السمسم، ونخبزها في فرن مسخّن على 195 درجة 16 دقيقة ثم نغطيها بقماش.
  add: [milk 2 tbsp or water, sesame 1 tbsp optional]
  timer: 16
  cue: تصير ذهبية.
