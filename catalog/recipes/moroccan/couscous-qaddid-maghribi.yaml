title: كسكس عاشوراء بالقديد
aliases: [كسكس بالكديد, كسكس الديالة, Ashura Couscous with Gueddid]
about: تحفظ الأسر المغربية قديد الأضحية شهرًا لتطبخ به كسكس ليلة عاشوراء.
course: main
serves: 6
minutes: {prep: 40, cook: 140, wait: 600}
equipment: [كسكاس]
picture: couscous orange
steps:
- do: ننقع القديد والحمص في الثلاجة، كلًا في ماء وحده، 10 ساعات ثم نشطفهما.
  add: [qadid 400 g, chickpea 200 g, water]
  wait: 600
  skill: [soak]
- do: نغليهما في قدر الكسكاس مع البصل والطماطم وزيت الزيتون والبهارات والماء، ثم نغطيهما على نار هادئة 80 دقيقة.
  add: [onion 2, tomato 2 (مبشورة), olive-oil 3 tbsp, turmeric 1 tsp, ground-ginger 1 tsp, black-pepper 1 tsp, water 2.5 l]
  timer: 80
  skill: [boil]
  cue: يلين الحمص.
- do: نضيف الجزر واللفت، ونفرك الكسكس بالزيت والماء ونفوّره فوق المرق الغالي 20 دقيقة.
  add: [carrot 4 (مشقوق طولًا), turnip 3 (أنصاف مقشرة), couscous 750 g, vegetable-oil 2 tbsp, water 250 ml]
  timer: 20
  skill: [steam-couscous]
  cue: ينفذ البخار منه.
- do: نرشه بالماء والملح ونفككه، ونفوّره 20 دقيقة، ونزيد القدر ماء مغليًا إن نقص مرقها.
  add: [water 350 ml, salt 1 tsp]
  timer: 20
  cue: تنتفخ الحبات.
- do: نضيف القرع والفلفل الحار إلى المرق، ونرش الكسكس بالماء ونفوّره 20 دقيقة.
  add: [pumpkin 500 g (قطع كبيرة), green-chili 1, water 200 ml]
  timer: 20
  cue: يطرى القديد وتُهرس الحبة بسهولة.
- do: نذوق ملح المرق ونسقي به الكسكس، ونضع فوقه القديد والخضر.
