title: روتي تشاناي
aliases: [روتي كاناي, خبز ماليزي مورق, Roti Canai]
about: خبز مطاعم الماماك المسلمين، يُلوّح في الهواء حتى يشف ثم يُطوى.
course: bread
serves: 6
minutes: {prep: 45, cook: 30, wait: 250}
picture: flatbread golden spiral
steps:
- do: نعجن الدقيق والماء والحليب المكثف والملح حتى تصير العجينة مرنة.
  add: [bread-flour 420 g, water 245 ml, condensed-milk 1 tbsp or sugar, salt 1 tsp]
  skill: [knead]
- do: نكوّرها بحجم الليمونة وندهنها بسخاء بالزيت، ونغطيها 4 ساعات.
  add: [vegetable-oil 4 tbsp]
  wait: 240
- do: نمط كل كرة حتى تشف وندهنها بالسمن، ونجمعها حبلًا نلفه حلزونًا، ونتركها 10 دقائق.
  add: [ghee 3 tbsp or vegetable-oil]
  wait: 10
  skill: [stretch-dough, laminate]
- do: نبسطها ونخبزها على صاج متوسط السخونة مدهون بالزيت دقيقتين لكل وجه، ثم نصفقها بين اليدين بفوطة لتنفش.
  add: [vegetable-oil 1 tbsp]
  timer: 2
  skill: [griddle]
  cue: تظهر بقع بنية وتنفصل الطبقات.
