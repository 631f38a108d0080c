title: فطير مشلتت
aliases: [فطير فلاحي, مشلتت, Feteer Meshaltet]
about: فطير الضيافة في قرى المنوفية، رقائق تُمط حتى تشف وتُطوى بالسمن.
course: bread
labels: [classic]
serves: 6
minutes: {prep: 55, cook: 22, wait: 80}
equipment: [فرن, صينية مستديرة]
picture: pie golden disc
steps:
- do: نعجن الدقيق والملح والسكر بالماء حتى يصير العجين لينًا يمط دون أن ينقطع.
  add: [bread-flour 500 g, salt 1 tsp, sugar 1 tsp, water 320 ml]
  skill: [knead]
- do: نقسمه أربع كرات وندهنها بالزيت، ونريحها مغطاة ساعة.
  add: [vegetable-oil 3 tbsp]
  wait: 60
- do: نذيب السمن والزبدة، وندهن سطحًا واسعًا، ونمط عليه كرة من أطرافها حتى تشف.
  add: [ghee 150 g or vegetable-oil 130 ml, butter 80 g or vegan-butter]
  skill: [stretch-dough]
- do: ندهنها بالسمن والزبدة ونطويها مربعًا مع دهن كل طية، ثم نمط التالية ونغلّف بها الأولى، وهكذا إلى آخرها.
  skill: [laminate]
- do: نريح الفطيرة في الصينية 20 دقيقة، ثم نبسطها بالكفين وندهنها بالقشطة.
  add: [qishta 2 tbsp optional]
  wait: 20
- do: نخبزها في فرن مسخّن مسبقًا على 250 درجة 22 دقيقة، ونقدّمها مع العسل الأسود.
  add: [molasses 6 tbsp optional]
  timer: 22
  skill: [bake]
  cue: تنتفخ وتتحمر وتتفكك طبقاتها.
