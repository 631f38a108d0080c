title: الكسكس الخماسي الصحراوي
aliases: [كسكس خماسي, Sahrawi Five Grain Couscous]
about: يُفتل في الصحراء المغربية من خمسة أنواع من الدقيق، ويُسقى بمرق لحم الإبل.
course: main
serves: 6
minutes: {prep: 75, cook: 170}
equipment: [كسكاس, قصعة, غربال]
picture: couscous brown
steps:
- do: نطهو اللحم في قدر الكسكاس مع البصل والزيت والفلفل الأسود والملح والماء، مغطى على نار هادئة 90 دقيقة.
  group: للمرق
  add: [camel 1 kg (قطع كبيرة), onion 2 (شرائح), vegetable-oil 4 tbsp, black-pepper 1 tsp, salt 2.5 tsp, water 2.5 l]
  timer: 90
  skill: [simmer]
  cue: يبدأ اللحم يلين.
- do: نحمّص نصف دقيق الشعير في مقلاة جافة 5 دقائق، ونخلطه بباقيه وبدقيق القمح الكامل ودقيق الذرة.
  group: للكسكس
  add: [barley-flour 250 g, whole-wheat-flour 150 g, cornmeal 100 g]
  timer: 5
  skill: [toast]
  cue: تفوح رائحة التحميص.
- do: نرش السميد في القصعة بالماء المذاب فيه الملح، ونديره بالكف ونحن نضيف الدقيق والماء بالتناوب حتى يتحبب، ثم نغربله.
  add: [semolina 200 g, water 300 ml, salt 1 tsp]
- do: نفوّر الحبات فوق المرق 25 دقيقة.
  timer: 25
  skill: [steam-couscous]
  cue: يغمق لونها وينفذ البخار.
- do: نضيف الجزر إلى المرق، ونرش الحبات بالماء ونفككها ونفوّرها 25 دقيقة، ونزيد القدر ماء مغليًا إن نقص مرقها.
  add: [carrot 4 (مشقوق طولًا), water 250 ml]
  timer: 25
  cue: تنتفخ الحبات.
- do: نضيف القرع، ونفكك الحبات ونفوّرها 25 دقيقة أخيرة.
  add: [pumpkin 500 g (قطع كبيرة)]
  timer: 25
  cue: يزول طعم الدقيق ويطرى اللحم.
- do: نفركها بالسمن ونسقيها بالمرق، ونضع فوقها اللحم والخضر.
  add: [ghee 2 tbsp or olive-oil]
