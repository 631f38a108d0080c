title: بط دمياطي بالمرتة
aliases: [بطة بالمارتا, بط محشي بالبصل, Damietta Duck]
about: إفطار أول رمضان في دمياط، بطة تُحشى بصلًا متبلًا بالكمون والزبيب.
course: main
labels: [guests]
serves: 6
minutes: {prep: 45, cook: 150}
equipment: [فرن, إبرة طبخ]
picture: roast brown
steps:
- do: نفرم البصل وندعكه بالملح ونعصره، ثم نخلطه بالبهارات والزبيب.
  group: للمرتة
  add: [onion 8, salt 2 tsp, cumin 1 tbsp, black-pepper 2 tsp, ground-cardamom 0.5 tsp, raisin 80 g]
  skill: [chop]
- do: نحشو البط بثلث المرتة، ونخيط البطن والرقبة ونربط الرجلين.
  group: للبط
  add: [duck 2.5 kg, twine]
  skill: [stuff-whole]
- do: نسلقه في الماء مع ورق الغار والمستكة والملح مغطى على نار هادئة 100 دقيقة، ونزيل الرغوة ونقلبه مرة.
  add: [water 3 l, bay-leaf 3, mastic 2, salt 1 tbsp]
  timer: 100
  skill: [skim, simmer]
  cue: يلين الفخذ ويبلغ وسط الحشو 74 درجة.
- do: نطبخ باقي المرتة في السمن مع مغرفة من وجه المرق على نار هادئة 25 دقيقة.
  add: [ghee 2 tbsp or vegetable-oil]
  timer: 25
  cue: يصير البصل عسليًا ذائبًا.
- do: ندهن البط من دهن مرقه ونحمّره في فرن مسخّن مسبقًا على 220 درجة 20 دقيقة، ثم ننزع الخيط ونقدّمه مع المرتة.
  timer: 20
  skill: [roast]
  cue: يقرمش الجلد.
