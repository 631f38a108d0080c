title: خبيص
aliases: [خبيصة, خبيص إماراتي, Khabees]
about: دقيق محمص يُسقى بماء السكر والزعفران ويُفرك حتى يتفتت، من فوالة العيد.
course: sweet
serves: 6
minutes: {prep: 10, cook: 30}
picture: porridge brown
steps:
- do: نحمّص الدقيق على نار متوسطة 14 دقيقة مع التقليب.
  add: [flour 250 g]
  timer: 14
  skill: [toast]
  cue: يصير بنيًا فاتحًا.
- do: نغلي الماء والسكر والهيل والزعفران وماء الورد 5 دقائق.
  add: [water 1.5 cup, sugar 170 g, ground-cardamom 1 tsp, saffron pinch, rose-water 2 tbsp]
  timer: 5
  skill: [syrup]
  cue: يذوب السكر.
- do: نضيف الدقيق والسمن، ونقلب ونفتت بالملعقة على نار هادئة 10 دقائق.
  add: [ghee 5 tbsp or vegetable-oil]
  timer: 10
  cue: يصير فتاتًا رطبًا.
