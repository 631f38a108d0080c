title: شوربا أوزبكية بلحم الغنم
aliases: [شوربة أوزبكية, شوربة تركستانية, Shurpa]
about: خضارها قطع كبيرة، ويُشرب مرقها أولًا ثم يؤكل لحمها.
course: soup
serves: 6
minutes: {prep: 20, cook: 125}
picture: soup golden
steps:
- do: نغلي لحم الغنم في الماء ونزيل الرغوة، ونضيف البصل ونطهو بغطاء موارب على نار هادئة 80 دقيقة.
  add: [bone-in-lamb 900 g, water 2.5 l, onion 2 (شرائح)]
  timer: 80
  skill: [skim, simmer]
  cue: يذوب البصل.
- do: نضيف الجزر واللفت والطماطم والكمون والملح ونطهو 20 دقيقة.
  add: [carrot 3 (قطع كبيرة), turnip 1 (أرباع), tomato 2 (أرباع), cumin-seed 1 tsp, salt 3 tsp]
  timer: 20
  cue: يبدأ الجزر يلين.
- do: نضيف البطاطس والفلفل الرومي ونكمل 25 دقيقة، وننثر الشبت.
  add: [potato 4 (أنصاف), bell-pepper 1 (شرائح عريضة), dill 0.5]
  timer: 25
  cue: تنضج البطاطس ولا تتفتت.
