title: إيتشلي كفتة
aliases: [كبة تركية, اشلي كفته, Icli Kofte]
about: كبة جنوب تركيا، يدخل قشرتها السميد ومعجون الفلفل وتُسلق في أضنة سلقًا.
course: main
serves: 6
minutes: {prep: 70, cook: 35, wait: 80}
picture: meatballs orange oval
steps:
- do: نطبخ اللحم والبصل في الزبدة مع الفلفل الحلبي والملح 20 دقيقة، ونضيف الجوز.
  add: [minced-lamb 400 g, onion 3 (مفروم ناعمًا), butter 50 g or olive-oil, aleppo-pepper 2 tsp, salt 1 tsp, walnut 60 g optional]
  timer: 20
  cue: يذوب البصل ولا أثر للون الوردي.
- do: نبرّد الحشوة ساعة حتى تتماسك.
  wait: 60
- do: ننقع البرغل والسميد في الماء الساخن 20 دقيقة.
  add: [fine-bulgur 350 g, semolina 100 g, water 420 ml]
  wait: 20
- do: نعجنهما طويلًا مع الدقيق والبيض ومعجون الفلفل والكمون والملح حتى لا تتشقق العجينة.
  add: [flour 60 g, egg 1, pepper-paste 1 tbsp, cumin 1 tsp, salt 1 tsp]
  skill: [knead]
- do: نجوّف قطعًا بحجم البيضة بجدار رقيق، ونحشوها ونغلقها مدببة.
  skill: [shape-kibbeh]
- do: نسلقها على دفعتين في ماء يغلي بهدوء 8 دقائق، ونقدّمها بالليمون.
  add: [lemon 1]
  timer: 8
  cue: تطفو وتتماسك قشرتها.
