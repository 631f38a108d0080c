title: البلغمان الصحراوي
aliases: [بلغمان, Belghman]
about: زاد الرحّل في الصحراء المغربية، دقيق شعير محمص يُعجن بالماء الساخن والسكر.
course: breakfast
serves: 4
minutes: {prep: 8, cook: 15}
picture: porridge brown
steps:
- do: نحمّص دقيق الشعير في مقلاة على نار متوسطة إلى هادئة 12 دقيقة مع التحريك.
  add: [barley-flour 250 g]
  timer: 12
  skill: [toast]
  cue: يسمرّ وتفوح رائحته.
- do: نغلي الماء مع السكر والملح 3 دقائق.
  add: [water 450 ml, sugar 3 tbsp, salt pinch]
  timer: 3
  cue: يذوب السكر.
- do: نصبه على الدقيق ونحرّك حتى يتماسك، ثم نحفر وسطه ونضع السمن.
  add: [ghee 3 tbsp or olive-oil]
