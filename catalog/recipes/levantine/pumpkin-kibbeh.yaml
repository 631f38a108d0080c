title: كبة اليقطين
aliases: [كبة لقطين, كبة قرع, Pumpkin Kibbeh]
about: كبة أيام الصوم في جبل لبنان، يحل فيها اليقطين محل اللحم وتُحشى بالسلق والحمص.
course: side
serves: 6
minutes: {prep: 60, cook: 55, wait: 40}
picture: fritters orange oval
steps:
- do: نسلق القرع في الماء 20 دقيقة، ثم نصفيه ونعصره ونهرسه.
  group: للعجينة
  add: [pumpkin 800 g, water]
  timer: 20
  skill: [boil, mash]
  cue: تخترقه الشوكة بسهولة.
- do: نعجنه مع البرغل الجاف والدقيق والبهارات والملح، ونتركه 40 دقيقة.
  add: [fine-bulgur 300 g, flour 70 g, kibbeh-spice 2 tsp, salt 1.5 tsp]
  wait: 40
  skill: [knead]
- do: نذبّل البصل والسلق في زيت الزيتون 10 دقائق، ثم نضيف الحمص والسماق والجوز والملح.
  group: للحشوة
  add: [onion 2 (مفروم), chard 250 g (مفروم), olive-oil 3 tbsp, cooked-chickpea 150 g, sumac 1 tbsp, walnut 50 g optional, salt 0.5 tsp]
  timer: 10
  skill: [saute]
  cue: يجف ماء السلق.
- do: نجوّف كرات العجينة بيد مبللة، ونحشوها ونغلقها مدببة.
  skill: [shape-kibbeh]
- do: نقليها على دفعات في زيت حرارته 180 درجة 5 دقائق.
  add: [vegetable-oil]
  timer: 5
  skill: [deep-fry]
  cue: تصير ذهبية داكنة.
