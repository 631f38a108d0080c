title: الكسكس المغربي بسبع خضر
aliases: [كسكس بيضاوي, سكسو, كسكسو, كسكس باللحم والخضر, Moroccan Seven Vegetable Couscous]
about: غداء الجمعة في المغرب، يُفوَّر ثلاث مرات فوق مرق اللحم والخضر.
course: main
labels: [classic, guests]
serves: 6
minutes: {prep: 50, cook: 120}
equipment: [كسكاس, قصعة]
picture: couscous yellow
steps:
- do: نقلّب اللحم في قدر الكسكاس مع البصل والطماطم والزيت والبهارات والملح على نار متوسطة 10 دقائق.
  group: للمرق
  add: [bone-in-lamb 1 kg, onion 2 (شرائح), tomato 2 (مبشورة), olive-oil 4 tbsp, ground-ginger 2 tsp, turmeric 1 tsp, black-pepper 1.5 tsp, salt 1 tbsp]
  timer: 10
  skill: [brown]
  cue: يتحمر اللحم.
- do: نضيف الماء والكزبرة الخضراء، ونطهو تحت الغطاء 45 دقيقة.
  add: [water 2.2 l, cilantro 0.5 (مربوطة)]
  timer: 45
  skill: [simmer]
  cue: يبدأ اللحم يلين.
- do: نضيف الجزر واللفت والملفوف إلى المرق.
  add: [carrot 4 (أنصاف), turnip 3 (أنصاف), cabbage 0.5 (قطع كبيرة)]
- do: نفرك الكسكس بالزيت والماء، ونفوّره مكشوفًا فوق القدر 20 دقيقة.
  group: للكسكس وبقية الخضر
  add: [couscous 750 g, vegetable-oil 2 tbsp, water 250 ml]
  timer: 20
  skill: [steam-couscous]
  cue: ينفذ البخار من سطحه.
- do: نفرغه في القصعة ونرشه بالماء والملح ونفكك كتله، ثم نفوّره 20 دقيقة.
  add: [water 350 ml, salt 1.5 tsp]
  timer: 20
  cue: تنتفخ الحبات.
- do: نضيف إلى المرق القرع والكوسا والباذنجان والحمص، ونرش الكسكس بالماء ونفوّره 25 دقيقة.
  add: [pumpkin 500 g (قطع كبيرة), zucchini 3 (مشقوقة طولًا), eggplant 1 (أرباع), cooked-chickpea 250 g, water 200 ml]
  timer: 25
  cue: تلين الخضر وينفصل اللحم عن العظم.
- do: نفرك الكسكس بالسمن ونكوّمه ونسقيه بالمرق، ونضع اللحم في وسطه والخضر حوله.
  add: [smen 1 tbsp or olive-oil]
