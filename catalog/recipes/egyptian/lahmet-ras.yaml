title: لحمة راس
aliases: [لحمة الرأس المصرية, Egyptian Head Meat]
about: لحم الرأس يُسلق حتى يسقط عن عظمه، ثم يُشوّح بالكمون في مسامط القاهرة.
course: main
serves: 4
minutes: {prep: 30, cook: 180}
picture: saute brown
steps:
- do: ندعك الرأس بالخل ونشطفه، ونغليه في ماء يغمره 10 دقائق ثم نرميه.
  add: [sheep-head 2 kg (مسلوخ ومشقوق), vinegar 4 tbsp]
  timer: 10
  skill: [blanch]
  cue: تطفو الرغوة.
- do: نسلقه في الماء مع البصل والهيل وورق الغار والملح مغطى على نار هادئة 160 دقيقة.
  add: [water 3 l, onion 2, cardamom 6, bay-leaf 3, salt 1 tbsp]
  timer: 160
  skill: [simmer]
  cue: ينفصل عن العظم.
- do: حين يفتر نفصص لحمه ونقطّعه، ونتأكد من خلوه من شظايا العظم.
- do: نشوّحه في السمن مع الثوم والكمون والفلفل الأسود 7 دقائق، وننثر البقدونس.
  add: [ghee 1 tbsp or vegetable-oil, garlic 4 (مهروس), cumin 2 tsp, black-pepper 0.5 tsp, parsley 3 tbsp]
  timer: 7
  skill: [saute]
  cue: تتحمر أطرافه.
