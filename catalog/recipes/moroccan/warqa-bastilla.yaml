title: ورقة البسطيلة
aliases: [الورقة المغربية, Moroccan Warqa Pastry]
about: رقائق شفافة تُدهن على صفيحة ساخنة، وبها تُلف البسطيلة والبريوات.
course: bread
serves: 8
minutes: {prep: 20, cook: 35, wait: 60}
equipment: [خلاط, مقلاة غير لاصقة, فرشاة]
picture: flatbread white disc
steps:
- do: نخلط الدقيق والسميد والملح والخل والماء في الخلاط، ونصفي الخليط ونريحه ساعة.
  add: [bread-flour 250 g, fine-semolina 40 g, salt 0.5 tsp, vinegar 1 tsp, water 400 ml]
  wait: 60
  skill: [blend]
- do: نضع المقلاة فوق قدر ماء يغلي، وندهنها بالفرشاة طبقة رقيقة متصلة من الخليط.
  add: [water]
  skill: [thin-batter]
  cue: لا تبقى ثقوب في الطبقة.
- do: نتركها دقيقتين دون قلب، ثم ننزعها من طرفها.
  timer: 2
  cue: تجف وترتفع حوافها.
- do: ندهن كل ورقة بالزيت ونكدّسها تحت منديل، ولا نأكلها إلا مخبوزة أو مقلية.
  add: [vegetable-oil 3 tbsp]
