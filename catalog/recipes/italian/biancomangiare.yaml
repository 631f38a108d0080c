title: بيانكومانجاري اللوز
aliases: [مهلبية اللوز الصقلية, Biancomangiare]
about: معناه الطعام الأبيض، ويُصنع في موديكا بحليب اللوز وحده.
course: sweet
serves: 6
minutes: {prep: 10, cook: 10, wait: 300}
picture: pudding white dome
steps:
- do: نذيب النشا والسكر في حليب اللوز البارد، ونضيف بشر الليمون.
  add: [cornstarch 80 g, sugar 120 g, almond-milk 900 ml (غير محلى), lemon-zest 1 tsp]
  skill: [whisk]
- do: نحرك على نار متوسطة 10 دقائق.
  timer: 10
  skill: [thicken]
  cue: يغلي ويثخن.
- do: نصبه في قوالب مبللة ونبرّده 5 ساعات، ثم نقلبه ونرش القرفة واللوز.
  add: [cinnamon pinch, sliced-almond 30 g optional]
  wait: 300
  skill: [set]
