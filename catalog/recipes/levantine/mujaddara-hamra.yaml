title: مجدرة حمراء
aliases: [مجدرة برغل, مجدرة جنوبية, Mujaddara Hamra]
about: مجدرة جنوب لبنان بالبرغل، ولونها الأحمر من بصل يُحمَّر حتى يغمق.
course: main
serves: 5
minutes: {prep: 15, cook: 70}
picture: rice-bowl brown
steps:
- do: نفرم البصل ونقليه في زيت الزيتون على نار متوسطة 25 دقيقة مع التحريك.
  add: [onion 4, olive-oil 150 ml]
  timer: 25
  skill: [caramelise-onions]
  cue: يصير بنيًا محمرًا داكنًا.
- do: نضيف الماء بحذر ثم العدس، ونطهو مغطى 25 دقيقة.
  add: [water 1.25 l, brown-lentil 300 g]
  timer: 25
  skill: [simmer]
  cue: يطرى العدس ويذوب البصل.
- do: نضيف البرغل والملح، ونطهو مغطى على نار هادئة 18 دقيقة.
  add: [bulgur 170 g, salt 2 tsp]
  timer: 18
  cue: يتشرب البرغل السائل.
