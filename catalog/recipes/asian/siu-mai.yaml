title: سيو ماي بالدجاج والروبيان
aliases: [شوماي, ديم سم, Siu Mai]
about: ديم سم كانتوني مفتوح القمة يُشكّل في قبضة اليد.
course: side
serves: 4
minutes: {prep: 40, cook: 10}
equipment: [سلة بخار]
picture: dumplings yellow
steps:
- do: نخلط الدجاج المفروم والملح والنشا وصلصة الصويا والسكر بقوة حتى يلزج.
  add: [minced-chicken 300 g, salt 0.5 tsp, cornstarch 1 tbsp, soy-sauce 2 tsp or coconut-aminos, sugar 1 tsp]
- do: نضيف الروبيان والفطر.
  add: [shrimp 150 g or minced-chicken (مفروم), shiitake 50 g (طازج مفروم)]
- do: نملأ رقائق الوونتون فوق حلقة من الإبهام والسبابة، ونزم جوانبها كأسًا ونسطح قاعدتها ونزيّنها بالجزر.
  add: [wonton-wrapper 22, carrot 20 g (مفروم ناعمًا)]
  skill: [pleat-dumplings]
- do: نبخّرها على ورق زبدة مثقوب 10 دقائق.
  add: [baking-paper 1]
  timer: 10
  skill: [steam]
  cue: يبلغ قلبها 74 درجة.
