title: شوربة توم يام
aliases: [توم يوم, شوربة تايلندية بالروبيان, Tom Yum Goong]
about: شوربة حامضة حارة، أعشابها للعطر وتُترك في الطبق دون أكل.
course: soup
serves: 4
minutes: {prep: 15, cook: 16}
picture: soup orange
steps:
- do: نغلي مرق الروبيان مع عشبة الليمون والخولنجان وورق الليمون والفلفل الحار 8 دقائق.
  add: [shrimp-stock 1 l or water, lemongrass 3 (مدقوقة), galangal 25 g (شرائح), lime-leaf 5, birds-eye-chili 3]
  timer: 8
  skill: [infuse]
  cue: يفوح المرق.
- do: نضيف الفطر والطماطم ومعجون التوم يام ونطهو 4 دقائق.
  add: [oyster-mushroom 180 g (ممزق قطعًا), tomato 1 (أرباع), tom-yum-paste 1 tbsp optional]
  timer: 4
  cue: يلين الفطر.
- do: نضيف الروبيان ونطهوه 3 دقائق.
  add: [shrimp 400 g (مقشر)]
  timer: 3
  cue: يتورد ويتقوس.
- do: نطفئ النار ونضيف صلصة السمك وعصير الليمون الأخضر والكزبرة الخضراء.
  add: [fish-sauce 3 tbsp or salt 1.5 tsp, lime-juice 4 tbsp, cilantro 0.25]
