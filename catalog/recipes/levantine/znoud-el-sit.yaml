title: زنود الست
aliases: [زنود الست بالقشطة, Znoud el Sit]
about: لفائف رقائق مقلية بالقشطة، تشتهر بها طرابلس في رمضان.
course: sweet
labels: [ramadan]
serves: 8
minutes: {prep: 35, cook: 20, wait: 60}
picture: fried-sweet golden finger
steps:
- do: نذيب النشا والسكر في الحليب وكريمة الخفق، ونحرّك على النار 8 دقائق.
  group: للقشطة
  add: [cornstarch 55 g, sugar 2 tbsp, milk 400 ml or oat-milk, whipping-cream 200 ml or coconut-cream]
  timer: 8
  skill: [thicken]
  cue: تثخن جدًا.
- do: نضيف ماء الزهر ونبرّدها ساعة.
  add: [orange-blossom-water 1 tbsp]
  wait: 60
  skill: [set]
- do: نقص الفيلو شرائط ونضع كل شريطين متصالبين، ونحشوهما ونلفهما ونلصق الطرف بالدقيق المذاب في الماء.
  group: للّف
  add: [filo 250 g, flour 1 tbsp, water 2 tbsp]
  skill: [filo, seal-pastry]
- do: نقليها على دفعات في زيت حرارته 175 درجة 4 دقائق.
  add: [vegetable-oil]
  timer: 4
  skill: [deep-fry]
  cue: تصير ذهبية.
- do: نغمسها في القطر البارد ونزيّنها بالفستق.
  add: [sugar-syrup 1.5 cup, pistachio 30 g optional]
