title: سقدانة
aliases: [ساقودانة, سقدانة بالحليب, Saqdana]
about: حبيبات ساقو بالحليب والهيل، من حلويات رمضان الباردة في مكة.
course: sweet
labels: [ramadan]
serves: 6
minutes: {prep: 5, cook: 25, wait: 150}
picture: pudding white
steps:
- do: ننقع حبيبات التابيوكا في الماء 30 دقيقة ونصفيها.
  add: [tapioca-pearl 120 g, water 2 cup]
  wait: 30
  skill: [soak]
- do: نطهوها في الحليب على نار هادئة 25 دقيقة مع التحريك، ونضيف السكر والهيل في آخرها.
  add: [milk 900 ml or coconut-milk, sugar 100 g, ground-cardamom 0.5 tsp]
  timer: 25
  skill: [simmer]
  cue: تصير الحبيبات شفافة.
- do: نضيف ماء الورد ونصبها في أطباق، ونبرّدها ساعتين.
  add: [rose-water 1 tbsp]
  wait: 120
  skill: [set]
