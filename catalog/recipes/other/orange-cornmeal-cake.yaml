title: كيكة البرتقال بدقيق الذرة
aliases: [كيكة دقيق الذرة, كيكة برتقال بدون غلوتين وبيض, كيكة برتقال بدون جلوتين, Gluten-Free Eggless Orange Cornmeal Cake]
about: كيكة صفراء محبّبة القوام، تُصنع من دقيق الذرة الأصفر الناعم وتُسقى بالعصير.
course: sweet
serves: 8
minutes: {prep: 15, cook: 35, wait: 75}
equipment: [فرن, قالب دائري 20 سم]
picture: cake yellow
steps:
- do: ننقع دقيق الذرة وبذر الكتان في عصير البرتقال 15 دقيقة، ونسخّن الفرن على 180 درجة.
  group: للكيكة
  add: [cornmeal 100 g (ناعم), flaxseed 2 tbsp (مطحون), orange-juice 260 ml]
  wait: 15
- do: نخفق في المنقوع السكر والزيت وبشر البرتقال.
  add: [sugar 140 g, vegetable-oil 90 ml, orange-zest 1 tbsp]
- do: نخلط دقيق الأرز بالنشا والبيكنج باودر والبيكربونات والملح، ونضيفها مع التحريك حتى لا يبقى جاف.
  add: [rice-flour 90 g (ناعم), cornstarch 50 g, gluten-free-baking-powder 2 tsp, baking-soda 0.25 tsp, salt 0.25 tsp]
  skill: [mix-batter]
- do: ننقل الخليط إلى قالب مبطّن بورق زبدة، ونخبزه على 180 درجة 35 دقيقة.
  add: [baking-paper]
  timer: 35
  skill: [bake]
  cue: تتحمّر الأطراف ويخرج العود نظيفًا.
- do: نذيب السكر البودرة في عصير البرتقال ونسقي به الوجه الساخن، ولا نقطع الكيكة قبل ساعة.
  group: للوجه
  add: [powdered-sugar 40 g, orange-juice 2 tbsp]
  wait: 60
