title: ملاح أم رقيقة
aliases: [أم رقيقة, أم رقيقة سودانية, Mullah Um Rigayga]
about: ملاح سوداني خفيف القوام من مرق اللحم والبصل، تربطه الويكة ويُؤكل بالكسرة.
course: main
serves: 4
minutes: {prep: 15, cook: 95}
picture: stew brown
steps:
- do: نذبّل البصل في الزيت على نار متوسطة، ثم نقلّب معه اللحم، نحو 10 دقائق.
  add: [onion 2 (مبشور), vegetable-oil 2 tbsp, bone-in-lamb 700 g (قطع متوسطة)]
  timer: 10
  skill: [saute]
  cue: يجف ماء البصل دون أن يتحمر.
- do: نصب الماء ونرفع الرغوة حين يغلي، ثم نضيف الهيل والملح ونغطي القدر على نار هادئة 75 دقيقة.
  add: [water 1.25 l, cardamom 3, salt 1.5 tsp]
  timer: 75
  skill: [skim, simmer]
  cue: يكاد اللحم ينفصل عن العظم.
- do: نُخرج اللحم والهيل، وننثر الويكة على المرق شيئًا فشيئًا ونحن نفركه بالمفراكة أو بمضرب يدوي كي لا تتكتل.
  add: [dried-okra 2 tbsp (ناعمة)]
  skill: [whisk]
- do: نعيد اللحم مع الثوم والكزبرة والفلفل الأسود، ونطبخه مكشوفًا على نار هادئة 7 دقائق. نخففه بماء ساخن إن ثخن.
  add: [garlic 4 (مدقوق), coriander 1 tsp, black-pepper 0.5 tsp]
  timer: 7
  skill: [simmer]
  cue: ينزل من المغرفة خيطًا رقيقًا متصلًا.
- do: نغرفه ساخنًا ونقدّمه مع كسرة سودانية.
  add: [kisra 8 optional]
