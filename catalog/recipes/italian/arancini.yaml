title: أرانشيني
aliases: [ارانسيني, كرات الأرز المقلية باللحم, Arancini]
about: كرات أرز صقلية محشوة، معنى اسمها البرتقالات الصغيرة.
course: side
serves: 6
minutes: {prep: 60, cook: 65, wait: 120}
picture: fritters golden ball
steps:
- do: نطهو الأرز في الماء مع الزعفران والملح مغطى على نار هادئة 18 دقيقة.
  group: للأرز
  add: [arborio-rice 400 g, water 950 ml, saffron pinch, salt 1.5 tsp]
  timer: 18
  skill: [absorb-rice]
  cue: يتشرب الماء كله.
- do: نخلط فيه الزبدة والبارميزان، وننشره في صينية ونبرّده في الثلاجة ساعتين.
  add: [butter 40 g or olive-oil, parmesan 60 g optional]
  wait: 120
- do: نحمّر البصل واللحم في زيت الزيتون، ثم نضيف الطماطم المصفاة والبازلاء والملح ونطهو على نار هادئة 25 دقيقة ونبرّدها.
  group: للحشوة
  add: [onion 1 (مفروم), minced-beef 200 g, olive-oil 1 tbsp, passata 200 g, green-pea 70 g, salt 0.5 tsp]
  timer: 25
  skill: [brown, reduce]
  cue: تجف الحشوة ولا أثر للون الوردي.
- do: نجوّف حفنة أرز في الكف، ونحشوها باللحم والموزاريلا، ونغلقها كرة محكمة.
  add: [mozzarella 100 g optional (مكعبات)]
  skill: [stuff]
- do: نخفق الدقيق بالماء، ونغمس فيه الكرات ثم نغلفها بالبقسماط.
  group: للقلي
  add: [flour 120 g or rice-flour, water 200 ml, breadcrumb 180 g or gluten-free-breadcrumb]
  skill: [bread-coat]
- do: نقليها على دفعات في زيت غزير حرارته 175 درجة، 6 دقائق للدفعة.
  add: [vegetable-oil]
  timer: 6
  skill: [deep-fry]
  cue: تصير ذهبية ويسخن قلبها.
