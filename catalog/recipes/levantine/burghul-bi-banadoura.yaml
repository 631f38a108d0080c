title: برغل بالبندورة
aliases: [برغل ببندورة, برغل بالطماطم, Burghul bi Banadoura]
about: برغل خشن يتشرب عصير طماطم الصيف وزيت الزيتون.
course: main
serves: 4
minutes: {prep: 10, cook: 32, wait: 10}
picture: rice-bowl red
steps:
- do: نذبّل البصل والفلفل الرومي في زيت الزيتون 7 دقائق.
  add: [onion 1 (مفروم), green-bell-pepper 1 (مفروم), olive-oil 5 tbsp]
  timer: 7
  skill: [saute]
  cue: يلين البصل.
- do: نضيف الطماطم ومعجونها والملح ونطهو 7 دقائق.
  add: [tomato 5 (مفرومة), tomato-paste 1 tbsp, salt 1.5 tsp]
  timer: 7
  skill: [reduce]
  cue: تتفكك الطماطم.
- do: نضيف البرغل والماء، ونطهو مغطى على نار هادئة 18 دقيقة.
  add: [bulgur 300 g, water 1.75 cup]
  timer: 18
  skill: [simmer]
  cue: يجف السائل.
- do: نتركه مغطى 10 دقائق ثم نقلّبه بالشوكة.
  wait: 10
