title: بازين
aliases: [بازين ليبي, البازين باللحم, Bazin]
about: قبة من عجين الشعير يحيط بها مرق اللحم والبطاطس والبيض، وتُؤكل باليد من قصعة واحدة.
course: main
serves: 6
minutes: {prep: 35, cook: 140}
equipment: [مغرف خشبي]
picture: porridge brown dome
steps:
- do: نحمّر اللحم والبصل في الزيت مع معجون الطماطم والكركم والشطة والحلبة 10 دقائق.
  add: [bone-in-lamb 1 kg, onion 2 (مفروم), olive-oil 5 tbsp, tomato-paste 4 tbsp, turmeric 1 tsp, chili-powder 2 tsp, fenugreek-seed 1 tsp]
  timer: 10
  cue: يحمرّ الزيت.
- do: نضيف الماء والملح ونغطيه على نار هادئة 90 دقيقة، ونضيف البطاطس في ثلثها الأخير.
  add: [water 1.5 l, salt 2 tsp, potato 4 (أنصاف)]
  timer: 90
  cue: يلين اللحم والبطاطس.
- do: نغلي الماء والملح، ونضع دقيق الشعير والدقيق كومة نثقب وسطها، ونتركها تغلي بهدوء نصف مغطاة بلا تحريك 40 دقيقة، ونزيد ماء مغليًا إن كاد يجف.
  add: [water 1.1 l, salt 1.5 tsp, barley-flour 600 g, flour 100 g]
  timer: 40
  cue: تتماسك الكومة ويقل الماء.
- do: نرفع بعض الماء جانبًا، ونعصد العجين بقوة على جدار القدر ونعيد من الماء ما يجعله أملس متماسكًا.
  skill: [beat-porridge]
  cue: لا تبقى فيه كتل.
- do: نشكّله قبة في قصعة، ونصب المرق حوله مع اللحم والبطاطس والبيض.
  add: [boiled-egg 6 optional]
