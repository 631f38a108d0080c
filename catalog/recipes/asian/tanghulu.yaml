title: تانغولو
aliases: [تانغ هولو, فراولة بالسكر المقرمش, Tanghulu]
about: حلوى شتاء بكين، تُصنع أصلًا من الزعرور وتُكسى بسكر صلب كالزجاج.
course: sweet
serves: 4
minutes: {prep: 15, cook: 12, wait: 10}
equipment: [ميزان حرارة]
picture: skewers red ball
steps:
- do: نغسل الفراولة ونجففها تمامًا، ونشكها في أعواد الشواء.
  add: [strawberry 350 g, skewer 8]
- do: نغلي السكر والماء على نار متوسطة دون تحريك نحو 12 دقيقة حتى 150 درجة.
  add: [sugar 300 g, water 150 ml]
  timer: 12
  skill: [sugar-stages]
  cue: تتصلب نقطة منه في ماء بارد وتنكسر.
- do: نميل القدر وندير فيه كل عود بسرعة، بعيدًا عن الأطفال فالقطر يحرق بشدة.
- do: نتركها على ورق زبدة 10 دقائق ونأكلها في يومها.
  add: [baking-paper 1]
  wait: 10
