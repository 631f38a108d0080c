title: ستيك فيورنتينا
aliases: [تي بون ستيك إيطالي, Bistecca alla Fiorentina]
about: شريحة فلورنسا السميكة بعظمها، تُشوى على الجمر ولا تُتبل إلا بعده.
course: main
serves: 3
minutes: {prep: 10, cook: 22, wait: 70}
equipment: [شواية فحم]
picture: grill brown
steps:
- do: نجفف اللحم ونتركه خارج الثلاجة ساعة.
  add: [beef-steak 1.1 kg (تي بون سميكة)]
  wait: 60
- do: نشويه على جمر قوي 6 دقائق لكل وجه.
  timer: 6
  skill: [grill]
  cue: تتكون قشرة داكنة.
- do: نوقفه على عظمه على جمر أهدأ 8 دقائق.
  timer: 8
  cue: قلبه أحمر دافئ كما يُقدم تقليديًا، وللنضج الآمن نكمل حتى 63 درجة.
- do: نريحه 10 دقائق، ثم نقطعه ونرش الملح والفلفل وزيت الزيتون.
  add: [salt 1.25 tsp (خشن), black-pepper 0.5 tsp, olive-oil 2 tbsp]
  wait: 10
