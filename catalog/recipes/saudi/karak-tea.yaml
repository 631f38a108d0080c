title: شاي كرك
aliases: [كرك, چاي كرك, Karak Tea]
about: شاي ثقيل بالحليب المبخر والهيل، جاء من الهند وصار شراب الطريق في قطر والإمارات.
course: drink
labels: [classic]
serves: 4
minutes: {prep: 5, cook: 13}
picture: hot-drink cream
steps:
- do: نغلي الماء مع الشاي والهيل والزنجبيل والسكر 7 دقائق.
  add: [water 3 cup, tea 2 tbsp, cardamom 6 (مدقوق), ginger 5 g, sugar 3 tbsp]
  timer: 7
  skill: [boil]
  cue: يصير داكنًا جدًا.
- do: نضيف الحليب والزعفران، ونتركه على نار هادئة 6 دقائق ونرفعه كلما فار.
  add: [evaporated-milk 250 ml or oat-milk 400 ml, saffron pinch]
  timer: 6
  skill: [simmer]
  cue: يثقل ويصير بنيًا فاتحًا.
- do: نصفيه ونصبه من ارتفاع ليرغو.
