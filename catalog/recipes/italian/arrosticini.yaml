title: أروستيتشيني
aliases: [أسياخ لحم الغنم الإيطالية, Arrosticini]
about: أسياخ رعاة أبروتسو، مكعباتها صغيرة جدًا ولا تُتبل بغير الملح.
course: main
serves: 4
minutes: {prep: 35, cook: 15}
equipment: [شواية فحم]
picture: skewers brown
steps:
- do: نقطع اللحم ودهنه مكعبات ضلعها 1 سم.
  add: [lamb-shoulder 800 g (بلا عظم)]
  skill: [chop]
- do: نشكّها متراصة في أعواد مبللة، ونجعل قطعة دهن بعد كل ثلاث قطع.
  add: [skewer 30]
  skill: [skewer]
- do: نشويها على جمر قوي 3 دقائق لكل وجه، ثم نملّحها.
  add: [salt 1.25 tsp]
  timer: 3
  skill: [grill]
  cue: تتحمر ويذوب دهنها.
