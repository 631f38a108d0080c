title: حليب الكركم
aliases: [الحليب الذهبي, هالدي دود, Haldi Doodh]
about: حليب أصفر دافئ، تقدمه الأمهات في الهند قبل النوم في ليالي البرد.
course: drink
serves: 2
minutes: {prep: 3, cook: 6}
picture: hot-drink yellow
steps:
- do: نسخّن الحليب مع الكركم والزنجبيل والفلفل الأسود والهيل على نار هادئة 6 دقائق.
  add: [milk 2 cup or rice-milk, turmeric 0.75 tsp, ginger 5 g (مدقوق), black-pepper pinch, cardamom 2]
  timer: 6
  skill: [infuse]
  cue: يصير ذهبيًا ويبدأ بالغليان.
- do: نصفيه ونحلّيه بالسكر.
  add: [sugar 2 tsp]
