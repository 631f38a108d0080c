title: كاجو كاتلي
aliases: [برفي الكاجو, حلاوة الكاجو الهندية, Kaju Katli]
about: معيّنات رقيقة من الكاجو والسكر، أكثر ما يُتهادى في علب الأعياد.
course: sweet
serves: 8
minutes: {prep: 25, cook: 13, wait: 30}
equipment: [مطحنة, نشابة]
picture: sweet-bites cream diamond
steps:
- do: نطحن الكاجو نبضات قصيرة كي لا يخرج دهنه، وننخله.
  add: [cashew 250 g (نيء)]
  skill: [blend]
- do: نغلي السكر والماء في مقلاة غير لاصقة 5 دقائق.
  add: [sugar 140 g, water 80 ml]
  timer: 5
  skill: [sugar-stages]
  cue: يبلغ 108 درجات ويكوّن خيطًا واحدًا.
- do: نضيف الكاجو والسمن ونحرّك على نار هادئة 7 دقائق.
  add: [ghee 1 tsp or coconut-oil]
  timer: 7
  cue: تتكوّر منه قطعة مبرّدة دون أن تلتصق.
- do: ندعكه حين يُحتمل لمسه، ونفرده بين طبقتين من ورق الزبدة بسمك نصف سنتيمتر.
  add: [baking-paper 2]
  skill: [roll-dough]
- do: نتركه 30 دقيقة ثم نقطعه معيّنات.
  wait: 30
