title: كفتة بالطحينة
aliases: [كفتة بطحينية, صينية كفتة بالطحينية, Kafta bil Tahini]
about: صينية فلسطينية وأردنية، تغمر فيها صلصة الطحينة والليمون الكفتة والبطاطا.
course: main
serves: 5
minutes: {prep: 25, cook: 55}
equipment: [فرن]
picture: tray-bake cream
steps:
- do: نقلّب شرائح البطاطس بالزيت ونشويها في فرن مسخَّن إلى 220 درجة 20 دقيقة.
  add: [potato 4, vegetable-oil 2 tbsp]
  timer: 20
  skill: [roast]
  cue: تتورد وتقارب النضج.
- do: نخلط اللحم بالبصل والبقدونس والبهارات والملح، ونمدّه في صينية ونخبزه 15 دقيقة.
  add: [minced-lamb 750 g, onion 1 (مبشور), parsley 1 (مفروم), seven-spice 2 tsp, salt 1.5 tsp]
  timer: 15
  skill: [bake]
  cue: ينكمش ويتحمر.
- do: نخفق الطحينة بعصير الليمون والماء والثوم والملح.
  add: [tahini 200 g or sunflower-seed-butter, lemon-juice 6 tbsp, water 2 cup, garlic 2 (مهروس), salt 0.75 tsp]
  skill: [whisk]
- do: نصفّ البطاطس فوق اللحم ونصبّ الصلصة، ونخبز على 190 درجة 20 دقيقة.
  timer: 20
  skill: [layer]
  cue: تثخن الصلصة ولا أثر للون الوردي.
