title: بيل بوري
aliases: [بهيل بوري, سلطة الأرز المنفوش, Bhel Puri]
about: أرز منفوش بالتشاتني من شواطئ مومباي، يؤكل فور خلطه قبل أن يلين.
course: salad
serves: 4
minutes: {prep: 15, cook: 13}
picture: salad golden
steps:
- do: نسلق البطاطس 10 دقائق ونبرّدها.
  add: [potato 1 (مكعبات صغيرة)]
  timer: 10
  skill: [boil]
  cue: تلين.
- do: نحمّص الأرز المنفوش على نار هادئة 3 دقائق ونتركه يبرد.
  add: [puffed-rice 90 g (غير محلى)]
  timer: 3
  skill: [toast]
  cue: يتكسر بين الأصابع.
- do: نخلط البطاطس بالبصل الأحمر والطماطم والمانجو الأخضر والتشاتني الأخضر وتشاتني التمر الهندي والشات ماسالا.
  add: [red-onion 1 (مفروم), tomato 1 (مفرومة), green-mango 50 g (مفروم), green-chutney 2 tbsp, tamarind-chutney 4 tbsp, chaat-masala 1 tsp]
- do: نقلّب معها الأرز والمقرمشات الهندية ونقدمها فورًا.
  add: [bombay-mix 80 g optional]
