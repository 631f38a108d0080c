title: طاجين الحوت بالشرمولة
aliases: [طاجين السمك المغربي, Moroccan Fish Tagine]
about: يُرفع السمك على طبقة من الجزر والبطاطس كي لا يلتصق، ويُغطى بالفلفل والطماطم.
course: main
labels: [classic]
serves: 4
minutes: {prep: 25, cook: 60, wait: 30}
equipment: [طاجين]
picture: tagine red
steps:
- do: نخلط الكزبرة الخضراء والثوم والبهارات والملح وعصير الليمون وزيت الزيتون، ونتبّل السمك بنصفها ونبرّده 30 دقيقة.
  add: [cilantro 1 (مفرومة), garlic 5 (مهروس), paprika 1 tbsp, cumin 2 tsp, turmeric 0.5 tsp, salt 1.5 tsp, lemon-juice 3 tbsp, olive-oil 5 tbsp, hake 800 g (شرائح سميكة منظفة)]
  wait: 30
  skill: [marinate]
- do: نرصّ الجزر والبطاطس في الطاجين مع باقي التتبيلة والماء، ونغطيها على نار هادئة 30 دقيقة.
  add: [carrot 2 (حلقات رفيعة), potato 3 (حلقات), water 150 ml]
  timer: 30
  skill: [layer, simmer]
  cue: تقارب البطاطس النضج.
- do: نضع السمك وفوقه الطماطم والفلفل الرومي والليمون المخلل والزيتون، ونغطيه 22 دقيقة.
  add: [tomato 2 (حلقات), green-bell-pepper 1 (حلقات), preserved-lemon 0.5, green-olive 80 g]
  timer: 22
  cue: يبيضّ السمك ويتفتت بالشوكة.
- do: نكشف الطاجين ونتركه يغلي 8 دقائق.
  timer: 8
  cue: يثخن المرق.
