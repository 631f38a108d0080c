title: كبيبات بالسلق
aliases: [كبة سلق, كبيبات ساحلية, Kbeibat bi Silq]
about: كبة مسلوقة من جبال الساحل السوري، حشوتها سلق ورمان وتُغمس في الزيت والثوم.
course: main
serves: 5
minutes: {prep: 60, cook: 32, wait: 25}
picture: dumplings brown oval
steps:
- do: ننقع البرغل في الماء 25 دقيقة، ثم نعجنه مع الدقيق والكمون والملح.
  group: للعجينة
  add: [fine-bulgur 340 g, water 1.5 cup, flour 150 g, cumin 1 tsp, salt 1.25 tsp]
  wait: 25
  skill: [soak, knead]
- do: نذبّل البصل والسلق في زيت الزيتون مع الملح 12 دقيقة، ثم نضيف حب الرمان.
  group: للحشوة
  add: [onion 2 (مفروم), chard 600 g (مفروم), olive-oil 3 tbsp, salt 0.5 tsp, pomegranate 0.5]
  timer: 12
  skill: [saute]
  cue: يجف الماء تمامًا.
- do: نجوّف كرات العجينة ونحشوها ونحكم إغلاقها.
  skill: [shape-kibbeh]
- do: نسلقها على دفعتين في ماء يغلي بهدوء 10 دقائق.
  add: [water]
  timer: 10
  skill: [boil]
  cue: تطفو وتتماسك.
- do: نخلط زيت الزيتون بالثوم وعصير الليمون والفلفل الحلبي، ونقلّبها فيه.
  group: للتتبيلة
  add: [olive-oil 6 tbsp, garlic 4 (مهروس), lemon-juice 4 tbsp, aleppo-pepper 1 tsp]
