title: كبة الراهب
aliases: [كبيبات الراهب, كبة الجمعة العظيمة, Kibbet el Raheb]
about: حساء عدس حامض بكرات البرغل، يُطبخ في قرى لبنان يوم الجمعة العظيمة.
course: soup
serves: 6
minutes: {prep: 30, cook: 55, wait: 15}
picture: soup brown ball
steps:
- do: نسلق العدس في الماء 25 دقيقة.
  add: [brown-lentil 200 g, water 2 l]
  timer: 25
  skill: [boil]
  cue: يقارب النضج.
- do: نخلط البرغل بالدقيق والنعناع المجفف والملح والماء، ونتركه 15 دقيقة ثم نكوّره بحجم البندقة.
  add: [fine-bulgur 150 g, flour 70 g, dried-mint 1 tsp, salt 0.5 tsp, water 150 ml]
  wait: 15
  skill: [shape-balls]
- do: نذبّل البصل والثوم في زيت الزيتون 7 دقائق.
  add: [onion 1 (مفروم), garlic 6 (مهروس), olive-oil 5 tbsp]
  timer: 7
  skill: [saute]
  cue: يصفرّ البصل.
- do: نضيفه إلى العدس مع الكرات والملح ونطهو 20 دقيقة، ثم نضيف عصير الليمون.
  add: [salt 1.5 tsp, lemon-juice 100 ml]
  timer: 20
  skill: [simmer]
  cue: تنضج الكرات حتى قلبها.
