title: صوص الشوكولاتة
aliases: [صوص شوكولاتة, صلصة شوكولاتة, صوص شيكولاتة بالكاكاو, Chocolate Sauce]
about: صوص لامع من الكاكاو للكيك والوافل والمثلجات، يثقل حين يبرد.
course: sauce
labels: [classic]
serves: 8
minutes: {prep: 5, cook: 7, wait: 10}
picture: pudding dark
steps:
- do: نخلط الكاكاو والسكر والنشا والملح في قدر صغير، ونصب الحليب البارد تدريجيًا ونحن نخفق.
  add: [cocoa 35 g, sugar 90 g, cornstarch 2 tsp, salt pinch, milk 250 ml or rice-milk or oat-milk]
  skill: [whisk]
- do: نطبخه على نار متوسطة إلى هادئة 7 دقائق دون أن نكف عن التحريك.
  timer: 7
  skill: [thicken]
  cue: يغلي بهدوء ويكسو ظهر الملعقة.
- do: نطفئ النار ونقلّب فيه الزبدة والشوكولاتة والفانيليا حتى يلمع.
  add: [butter 25 g or coconut-oil, dark-chocolate 50 g optional (مفرومة), vanilla 0.5 tsp (سائلة)]
- do: نتركه يفتر 10 دقائق قبل صبه. يُحفظ الباقي في برطمان في الثلاجة حتى 4 أيام.
  wait: 10
