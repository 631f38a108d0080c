title: ساقو
aliases: [ساگو, حلوى الساقو, Gulf Sago]
about: حبيبات شفافة بالسكر المحروق والزعفران، تُؤكل دافئة في رمضان.
course: sweet
labels: [ramadan]
serves: 6
minutes: {prep: 10, cook: 35, wait: 60}
picture: pudding orange
steps:
- do: ننقع حبيبات التابيوكا في الماء ساعة.
  add: [tapioca-pearl 180 g, water 2 cup]
  wait: 60
  skill: [soak]
- do: نذيب السكر على نار متوسطة 8 دقائق.
  add: [sugar 220 g]
  timer: 8
  skill: [caramel]
  cue: يصير كهرمانيًا.
- do: نبعد القدر ونضيف الماء الساخن بحذر، ثم الحبيبات بمائها، ونحرك على نار هادئة 25 دقيقة.
  add: [water 2 cup]
  timer: 25
  skill: [simmer]
  cue: تصير الحبيبات شفافة.
- do: نضيف السمن والهيل والزعفران وماء الورد، ونزينه بالجوز.
  add: [ghee 2 tbsp or coconut-oil, ground-cardamom 1 tsp, saffron pinch, rose-water 2 tbsp, walnut 40 g optional]
