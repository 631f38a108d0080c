title: ممبار
aliases: [ممبار مصري, محشي ممبار, Mombar]
about: أمعاء تُحشى بخلطة الأرز والخضرة الحارة، وتُسلق ثم تُحمّر حتى تقرمش.
course: main
labels: [eid, guests]
serves: 6
minutes: {prep: 70, cook: 60, wait: 20}
equipment: [قمع حشو]
picture: rolls brown finger
steps:
- do: نقلب الأمعاء ونكشطها برفق ونشطفها مرارًا، وننقعها في الخل وماء بارد 20 دقيقة ثم نشطفها.
  add: [casing 700 g, vinegar 0.5 cup]
  wait: 20
- do: نخلط الأرز المغسول بالبصل والثوم والطماطم ومعجون الطماطم والشبت والبقدونس والكزبرة الخضراء والزيت والملح والبهارات.
  add: [short-grain-rice 2.5 cup, onion 3 (مفروم), garlic 5 (مهروس), tomato 4 (مفرومة), tomato-paste 2 tbsp, dill 0.5, parsley 1, cilantro 1, vegetable-oil 5 tbsp, salt 1 tbsp, cumin 2 tsp, black-pepper 1 tsp, chili-powder 1 tsp]
- do: نحشو الأمعاء بالقمع إلى ثلثيها فقط، ونربطها بالخيط أصابع.
  add: [twine]
  skill: [stuff-casing]
- do: نسلقها في ماء يغلي بهدوء مع ورق الغار والملح 45 دقيقة دون غطاء، ونثقب ما ينتفخ منها.
  add: [bay-leaf 3, salt 2 tsp]
  timer: 45
  skill: [simmer]
  cue: ينضج الأرز ويلين الغلاف.
- do: نجففها جيدًا ونقليها في زيت غزير على 180 درجة 4 دقائق، ونبتعد عن رذاذها، ثم ننزع الخيط.
  add: [vegetable-oil]
  timer: 4
  skill: [deep-fry]
  cue: تصير ذهبية مقرمشة.
