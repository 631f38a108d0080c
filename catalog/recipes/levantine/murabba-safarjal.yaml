title: مربى السفرجل
aliases: [معقود السفرجل, Quince Jam]
about: مربى الخريف في جبل لبنان، يحمرّ لونه وحده مع طول الطبخ.
course: sauce
serves: 24
minutes: {prep: 25, cook: 85}
equipment: [مرطبان معقم]
picture: sauce red
steps:
- do: نقشّر السفرجل وننزع قلبه ونقطّعه أصابع.
  add: [quince 1.2 kg]
  skill: [chop]
- do: نسلقه في الماء 20 دقيقة.
  add: [water 3.5 cup]
  timer: 20
  skill: [boil]
  cue: يلين قليلًا.
- do: نضيف السكر ونطهوه مكشوفًا على نار هادئة 60 دقيقة.
  add: [sugar 800 g]
  timer: 60
  skill: [jam]
  cue: يحمرّ ويثخن قطره.
- do: نضيف عصير الليمون ونغلي 5 دقائق، ثم نعبئه ونحفظه في الثلاجة.
  add: [lemon-juice 3 tbsp]
  timer: 5
  cue: تثبت القطرة على صحن بارد.
