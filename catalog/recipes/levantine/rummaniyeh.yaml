title: رمانية
aliases: [حبة رمانة, رمانية يافاوية, Rummaniyeh]
about: عدس وباذنجان بالرمان الحامض، حملها أهل يافا واللد معهم إلى غزة.
course: main
serves: 5
minutes: {prep: 15, cook: 65}
picture: stew brown
steps:
- do: نسلق العدس في الماء 15 دقيقة.
  add: [brown-lentil 250 g, water 1.25 l]
  timer: 15
  skill: [boil]
  cue: يبدأ يلين.
- do: نضيف الباذنجان مقشرًا ومكعبًا مع الكمون والشمر والملح، ونطهو 25 دقيقة.
  add: [eggplant 600 g, cumin 2 tsp, fennel-seed 1 tsp (مدقوق), salt 1.75 tsp]
  timer: 25
  skill: [stew]
  cue: يذوب الباذنجان.
- do: نخفق الدقيق في عصير الرمان ودبسه، ونضيفه ونحرّك على النار 12 دقيقة.
  add: [flour 2 tbsp or cornstarch 1 tbsp, pomegranate-juice 1 cup, pomegranate-molasses 4 tbsp]
  timer: 12
  skill: [thicken]
  cue: تثخن الطبخة.
- do: نقلي الثوم في زيت الزيتون دقيقتين ونقلبه فيها، ونزيّنها بحب الرمان.
  add: [garlic 7 (مهروس), olive-oil 5 tbsp, pomegranate 0.5 optional]
  timer: 2
  skill: [tasha]
  cue: يصير الثوم ذهبيًا.
