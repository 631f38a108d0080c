title: طاجين الخرشف باللحم
aliases: [طاجين القنارية, الكنارية, Moroccan Cardoon Tagine]
about: طبق شتوي من سيقان الخرشف، تُنزع خيوطها وتُطهى طويلًا حتى تذهب مرارتها.
course: main
serves: 5
minutes: {prep: 40, cook: 145}
picture: tagine yellow
steps:
- do: ننزع أشواك الخرشف وخيوطه ونقطعه بطول الإصبع، ونضعه في ماء مع عصير الليمون.
  add: [cardoon 1.2 kg, water, lemon-juice 3 tbsp]
  skill: [chop]
- do: نسلق الخرشف في ماء جديد 15 دقيقة ثم نصفيه.
  timer: 15
  skill: [boil]
  cue: يبهت لونه وتخف مرارته.
- do: نقلّب اللحم مع البصل والثوم وزيت الزيتون والبهارات والملح على نار متوسطة 10 دقائق.
  add: [beef-shank 1 kg, onion 1 (مفروم), garlic 4, olive-oil 5 tbsp, ground-ginger 2 tsp, turmeric 1 tsp, black-pepper 0.5 tsp, salt 1 tsp]
  timer: 10
  skill: [brown]
  cue: يتغير لون اللحم.
- do: نضيف الخرشف والماء، ونطهو تحت الغطاء على نار هادئة 110 دقائق.
  add: [water 900 ml]
  timer: 110
  skill: [stew]
  cue: يطرى اللحم وينهرس الخرشف بين إصبعين.
- do: نضيف الليمون المخلل والزيتون، ونغلي المرق مكشوفًا 10 دقائق.
  add: [preserved-lemon 1, green-olive 100 g]
  timer: 10
  cue: يثخن المرق.
