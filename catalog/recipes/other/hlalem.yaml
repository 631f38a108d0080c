title: حلالم
aliases: [حلالم تونسية, شربة حلالم, Hlalem]
about: حساء رمضاني تونسي من البقول والخضرة وفتائل عجين قصيرة.
course: soup
serves: 6
minutes: {prep: 20, cook: 55}
picture: noodle-soup red
steps:
- do: نشوّح البصل في الزيت مع معجون الطماطم والهريسة والتابل 6 دقائق.
  add: [onion 1 (مفروم), olive-oil 4 tbsp, tomato-paste 2 tbsp, harissa 2 tsp, tabil 2 tsp]
  timer: 6
  cue: يذبل البصل.
- do: نضيف الماء والعدس والحمص والفول الأخضر والسلق والكرفس والبقدونس والملح، ونغطيها على نار هادئة 35 دقيقة.
  add: [water 2 l, brown-lentil 80 g, cooked-chickpea 150 g, fresh-fava 150 g, chard 0.5 (مفروم), celery 2 (مفروم), parsley 0.5, salt 2 tsp]
  timer: 35
  skill: [simmer]
  cue: تُهرس الحبة بسهولة.
- do: ننثر الحلالم أو الشعيرية ونحرّك 10 دقائق، ونقدّمها بالليمون.
  add: [vermicelli 120 g (غليظة أو حلالم جاهزة) or gluten-free-pasta, lemon 1]
  timer: 10
  cue: تلين الفتائل.
