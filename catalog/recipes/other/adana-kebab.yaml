title: كباب أضنة
aliases: [أضنة كباب, كباب اضنه, Adana Kebab]
about: كباب حار من لحم الغنم وليّته، يُفرم في أضنة بسكين هلالية كبيرة.
course: main
serves: 4
minutes: {prep: 35, cook: 15, wait: 120}
equipment: [شواية, أسياخ عريضة]
picture: skewers red
steps:
- do: نفرم الفلفل الأحمر ناعمًا جدًا ونعصره من مائه.
  add: [red-bell-pepper 1]
- do: نعجنه مع اللحم واللية والفلفل الحلبي والملح حتى يتلاصق، ونبرّده ساعتين.
  add: [minced-lamb 650 g, tail-fat 130 g (مفرومة), aleppo-pepper 1 tbsp, salt 1.5 tsp]
  wait: 120
- do: نمدّه على الأسياخ بيد مبللة ونثبّت طرفيه.
  skill: [skewer]
- do: نشويه مع الطماطم والفلفل الأخضر فوق جمر بلا لهب 10 دقائق مع التقليب.
  add: [tomato 4, green-chili 4]
  timer: 10
  skill: [grill]
  cue: يتحمر ولا أثر للون الوردي.
- do: نقدّمه على الخبز مع البصل والسماق والبقدونس.
  add: [saj-bread 4 optional, red-onion 1 (شرائح رقيقة), sumac 2 tsp, parsley 0.5]
