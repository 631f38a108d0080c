title: سجق بلدي مصري
aliases: [سجق شرقي, سجق بيتي, Egyptian Homemade Sausage]
about: سجق الجزارين الطازج، لحم ودهن وبهارات حلوة في أمعاء الضأن الرفيعة.
course: main
serves: 6
minutes: {prep: 60, cook: 18, wait: 510}
equipment: [قمع حشو]
picture: grill brown finger
steps:
- do: نمرر الماء داخل الأمعاء، وننقعها في ماء بارد مع الخل 30 دقيقة ثم نشطفها.
  add: [casing 150 g (ضأن رفيعة), vinegar 3 tbsp]
  wait: 30
- do: ندعك اللحم واللية باردين مع الثوم والملح والبهارات والماء المثلج حتى يصير الخليط لزجًا.
  add: [minced-beef 800 g, tail-fat 200 g (مفرومة), garlic 6 (مهروس), salt 2.5 tsp, paprika 1 tbsp, coriander 2 tsp, allspice 1 tsp, black-pepper 1 tsp, fennel-seed 1 tsp (مطحونة), ground-clove 0.25 tsp, water 4 tbsp]
- do: نلبس الأمعاء في القمع ونحشوها دون شد، ثم نبرمها أصابع قصيرة ونثقب فقاعات الهواء.
  skill: [stuff-casing]
- do: نتركه في الثلاجة 8 ساعات ليتماسك.
  wait: 480
- do: نطهوه في مقلاة مغطاة مع الماء 10 دقائق.
  add: [water 0.5 cup]
  timer: 10
  cue: يشتد ويتغير لونه.
- do: نكشفه ونحمّره في دهنه 8 دقائق.
  timer: 8
  skill: [brown]
  cue: يتحمر ولا أثر للون الوردي في وسطه.
