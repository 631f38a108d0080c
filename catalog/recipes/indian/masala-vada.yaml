title: ماسالا فادا
aliases: [فلافل هندية, باريبو فادا, Masala Vada]
about: أقراص خشنة من الحمص المجروش والشمر، تُباع في أكشاك الشاي جنوب الهند.
course: side
serves: 4
minutes: {prep: 20, cook: 18, wait: 180}
equipment: [محضرة طعام]
picture: fritters brown disc
steps:
- do: ننقع الحمص المجروش 3 ساعات ونصفيه جيدًا.
  add: [chana-dal 250 g]
  wait: 180
  skill: [soak]
- do: نجرشه دون ماء مع الشمر والفلفل المجفف والزنجبيل، ونترك بعض الحبات صحيحة.
  add: [fennel-seed 1.5 tsp, dried-chili 3, ginger 15 g]
  skill: [blend]
- do: نخلطه بالبصل وورق الكاري والملح، ونشكّله أقراصًا رقيقة.
  add: [onion 1 (مفروم), curry-leaf 12 (مفروم), salt 1 tsp]
  skill: [shape-balls]
- do: نقليها في زيت غزير على 170 درجة 6 دقائق لكل دفعة.
  add: [vegetable-oil (للقلي)]
  timer: 6
  skill: [deep-fry]
  cue: يصير القرص بنيًا مقرمشًا وهو ناضج من الداخل.
