title: شركسية مصرية
aliases: [شركسية بالفراخ وعين الجمل, Egyptian Sharkaseya]
about: دجاج وأرز بصلصة الجوز، ورثته بيوت القاهرة والشرقية عن الأسر الشركسية.
course: main
labels: [guests]
serves: 5
minutes: {prep: 25, cook: 80}
equipment: [خلاط]
picture: rice-platter cream
steps:
- do: نسلق الدجاج في الماء مع البصل والهيل والملح في قدر مغطاة على نار هادئة 45 دقيقة، ثم نقطّع لحمه ونصفي المرق.
  add: [chicken 1.3 kg, water 2 l, onion 1, cardamom 4, salt 1 tbsp]
  timer: 45
  skill: [simmer]
  cue: ينفصل عن العظم.
- do: نقلّب الأرز في السمن، ونضيف من المرق ما يعلوه بسنتيمتر، ونغطيه على نار هادئة 20 دقيقة.
  add: [short-grain-rice 2 cup, ghee 1 tbsp or vegetable-oil]
  timer: 20
  skill: [absorb-rice]
  cue: ينضج ويجف.
- do: نبلل التوست بالحليب، ونطحنه مع الجوز ونصف المرق الباقي حتى ينعم.
  add: [toast 4 or gluten-free-bread, milk 1 cup or chicken-stock, walnut 200 g]
  skill: [blend]
- do: نشوّح الثوم والكزبرة في السمن، ونضيف خليط الجوز ونقلّبه 8 دقائق، ونخففه بالمرق إن لزم.
  add: [garlic 4 (مهروس), coriander 1 tsp, ghee 1 tbsp or vegetable-oil]
  timer: 8
  cue: تغلف الصلصة الملعقة.
- do: نضع الدجاج على الأرز ونغمره بالصلصة، ونرش البابريكا.
  add: [paprika 1 tsp]
