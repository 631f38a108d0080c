title: توكبوكي
aliases: [دوكبوكي, تكبوكي, كعك الأرز الكوري الحار, Tteokbokki]
about: أكلة عربات سيول، أصابع أرز مطاطية في صلصة حارة حلوة.
course: main
serves: 3
minutes: {prep: 8, cook: 15, wait: 15}
picture: saute red finger
steps:
- do: ننقع أصابع الأرز الكورية في ماء دافئ 15 دقيقة.
  add: [korean-rice-cake 450 g]
  wait: 15
  skill: [soak]
- do: نغلي الداشي مع معجون الفلفل الكوري والفلفل المجروش والسكر وصلصة الصويا والثوم 3 دقائق.
  add: [dashi 550 ml or water, gochujang 3 tbsp, gochugaru 2 tsp, sugar 1.5 tbsp, soy-sauce 1 tbsp, garlic 2]
  timer: 3
  cue: يذوب المعجون.
- do: نضيف الأصابع وكعك السمك ونطهو مع التحريك 12 دقيقة، ونختم بالبصل الأخضر.
  add: [fish-cake 120 g optional, green-onion 2]
  timer: 12
  skill: [simmer]
  cue: تطرى الأصابع وتثقل الصلصة.
