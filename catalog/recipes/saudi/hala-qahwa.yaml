title: حلى قهوة بالتوفي
aliases: [حلا قهوة, حلى قهوة, حلا القهوة, حلى التوفي, حلا التوفي, مربعات التوفي بالبسكويت, Hala Qahwa Toffee Squares]
about: مربعات صغيرة تُقدَّم بجانب القهوة العربية، وتُحضَّر قبل الضيوف بيوم.
course: sweet
labels: [guests]
serves: 12
minutes: {prep: 20, cook: 10, wait: 120}
equipment: [قالب مربع 20 سم]
picture: sweet-bites brown square
steps:
- do: نكسّر البسكويت قطعًا صغيرة ونخلطه بالجوز والهيل.
  add: [tea-biscuit 250 g or digestive-biscuit or gluten-free-biscuit, walnut 60 g optional (مفروم), ground-cardamom 0.5 tsp]
- do: نطبخ الحليب المكثف مع الزبدة والسكر البني على نار هادئة 8 دقائق، ونحرّك القاع بلا توقف.
  add: [condensed-milk 300 g, butter 80 g, brown-sugar 40 g]
  timer: 8
  skill: [simmer]
  cue: يصير عسليّ اللون وتترك الملعقة فيه أثرًا.
- do: نقلّب فيه خليط البسكويت بعيدًا عن النار، ونكبسه بظهر ملعقة في القالب فوق ورق زبدة.
  add: [baking-paper]
- do: نذيب الشوكولاتة مع الزيت فوق ماء ساخن دقيقتين، ونفردها على الوجه.
  add: [milk-chocolate 150 g or dark-chocolate, vegetable-oil 2 tsp]
  timer: 2
  skill: [melt]
  cue: تسيل بلا كتل.
- do: نضعه في الثلاجة ساعتين، ثم نقطعه بسكين دافئة مربعات بحجم اللقمة.
  wait: 120
  skill: [set]
