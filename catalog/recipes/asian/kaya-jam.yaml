title: مربى الكايا
aliases: [كايا, مربى جوز الهند الماليزي, Kaya]
about: دهان توست الصباح في مقاهي ماليزيا، يجمع الكاسترد والكراميل.
course: breakfast
serves: 10
minutes: {prep: 10, cook: 30}
picture: sauce golden
steps:
- do: نخفق صفار البيض والسكر وحليب جوز الهند ونصفيه.
  add: [egg-yolk 5, sugar 70 g, coconut-milk 250 ml]
- do: نحرّكه مع ورق الباندان في وعاء فوق ماء يغلي برفق 25 دقيقة.
  add: [pandan-leaf 3]
  timer: 25
  skill: [custard]
  cue: يغلف الملعقة بكثافة.
- do: نذيب السكر وحده في مقلاة 4 دقائق، ثم نصبه بحذر في الخليط الساخن ونحرّك حتى يذوب.
  add: [sugar 60 g]
  timer: 4
  skill: [caramel]
  cue: يصير السكر كهرمانيًا.
- do: نرفع الورق ونحفظ المربى في مرطبان نظيف في الثلاجة، ويؤكل خلال أسبوع.
