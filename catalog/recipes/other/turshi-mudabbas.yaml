title: طرشي مدبس
aliases: [طرشي النجف, طرشي نجفي, Turshi Mudabbas]
about: مخلل النجف الداكن، يجمع حموضة خل التمر وحلاوة دبسه.
course: side
serves: 16
minutes: {prep: 25, cook: 5, wait: 7200}
equipment: [مرطبان]
picture: pickles brown
steps:
- do: نقطّع الخيار والجزر والقرنبيط واللفت، ونرصّها مع الثوم في مرطبان نظيف.
  add: [cucumber 400 g, carrot 200 g, cauliflower 200 g, turnip 200 g, garlic 8]
- do: نغلي الخل والماء ودبس التمر والملح والكزبرة والبهارات 3 دقائق.
  add: [date-vinegar 600 ml, water 300 ml, date-molasses 6 tbsp, salt 2 tbsp, coriander-seed 1 tbsp, mixed-spice 2 tsp]
  timer: 3
  cue: يذوب الملح والدبس.
- do: نغمر الخضار بالسائل الساخن، وحين يبرد نغلق المرطبان ونتركه في الثلاجة 5 أيام.
  wait: 7200
  skill: [quick-pickle]
