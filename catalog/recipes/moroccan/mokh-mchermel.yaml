title: المخ المشرمل
aliases: [مخ بمطيشة, Moroccan Brains in Chermoula]
about: مقبّل من أيام العيد، ينضج فيه المخ في طماطم بالثوم والليمون المخلل.
course: side
serves: 4
minutes: {prep: 20, cook: 32}
picture: saute red
steps:
- do: ننزع غشاء المخ، ونسلقه في ماء مع الخل 5 دقائق ثم نقطعه قطعًا كبيرة.
  add: [brain 400 g, water, vinegar 1 tbsp]
  timer: 5
  skill: [blanch]
  cue: يتماسك ويبيضّ.
- do: نطهو الطماطم مع زيت الزيتون والثوم والبهارات والملح على نار متوسطة 12 دقيقة.
  add: [tomato 3 (مبشورة), olive-oil 3 tbsp, garlic 4 (مهروس), paprika 1.5 tsp, cumin 1 tsp, salt 0.5 tsp]
  timer: 12
  skill: [reduce]
  cue: تثخن الصلصة.
- do: نضيف المخ والكزبرة الخضراء والليمون المخلل، ونغطي على نار هادئة 15 دقيقة.
  add: [cilantro 0.5 (مفرومة), preserved-lemon 0.5 (مفروم)]
  timer: 15
  cue: لا أثر للون الوردي في وسطه.
