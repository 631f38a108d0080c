title: الكسكس بالحليب واللفت
aliases: [كسكس دكالي بالحليب, Moroccan Couscous with Milk and Turnips]
about: كسكس ربيعي من السهول الأطلسية بلا لحم، يُبيَّض مرقه بالحليب في آخر الطهي.
course: main
serves: 5
minutes: {prep: 35, cook: 65}
equipment: [كسكاس]
picture: couscous cream
steps:
- do: نضع البصل واللفت والزبدة والبهارات والملح والماء في قدر الكسكاس، ونرفعها على النار حتى تغلي.
  add: [onion 2 (شرائح), turnip 700 g (أرباع), butter 40 g, black-pepper 1 tsp, ground-ginger 1 tsp, salt 2 tsp, water 1.2 l]
- do: نفرك الكسكس بالزيت والماء، ونفوّره فوق القدر على نار متوسطة 20 دقيقة.
  add: [couscous 600 g, vegetable-oil 2 tbsp, water 200 ml]
  timer: 20
  skill: [steam-couscous]
  cue: ينفذ البخار منه.
- do: نرشه بالماء والملح ونفككه، ونفوّره 20 دقيقة، ونزيد القدر ماء مغليًا إن نقص مرقها.
  add: [water 300 ml, salt 1 tsp]
  timer: 20
  cue: تنتفخ الحبات.
- do: نضيف الفول الأخضر والكوسا إلى المرق، ونرش الكسكس بالماء ونفوّره 20 دقيقة.
  add: [fresh-fava 300 g, zucchini 2 (مشقوقة طولًا), water 150 ml]
  timer: 20
  cue: تلين الخضر.
- do: نصب الحليب في المرق ونسخّنه 5 دقائق دون غليان، ثم نسقي به الكسكس ونضع الخضر فوقه.
  add: [milk 600 ml]
  timer: 5
  cue: يتصاعد منه البخار.
