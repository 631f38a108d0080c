title: تحتة مالح
aliases: [مالح, تحته مالح, Tahtat Maleh]
about: المالح كنعد أو تونة محفوظة بالملح، يوضع تحت الأرز فسُمّي الطبق تحتة.
course: main
serves: 4
minutes: {prep: 25, cook: 65, wait: 240}
picture: rice-platter yellow
steps:
- do: ننقع السمك في ماء وفير في الثلاجة 4 ساعات ونبدل ماءه.
  add: [salted-fish 450 g, water]
  wait: 240
  skill: [soak]
- do: نسلقه في ماء جديد 15 دقيقة، ثم ننزع شوكه.
  timer: 15
  skill: [boil]
  cue: تخف ملوحته.
- do: نشوّح البصل في الزيت مع الثوم والطماطم والبهارات واللومي 15 دقيقة، ثم نضيف السمك.
  add: [onion 3 (شرائح), vegetable-oil 4 tbsp, garlic 4, tomato 2 (مفرومة), gulf-spice 1 tbsp, turmeric 1 tsp, dried-lime 2]
  timer: 15
  skill: [saute]
  cue: تتسبك الكشنة.
- do: نسلق الأرز في ماء مغلي وفير 7 دقائق ونصفيه.
  add: [basmati-rice 450 g]
  timer: 7
  skill: [boil]
  cue: يبقى قلبه صلبًا.
- do: نفرده فوق السمك ونرش الزعفران، ونكمره على أهدأ نار 22 دقيقة.
  add: [saffron pinch (منقوع)]
  timer: 22
  skill: [dum]
  cue: ينضج الأرز.
