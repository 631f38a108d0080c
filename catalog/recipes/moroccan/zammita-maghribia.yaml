title: زميتة الشعير المغربية
aliases: [الزميطة, Moroccan Barley Zammita]
about: زاد قروي من الشعير المحمص والبذور، أخشن من سلّو وأقل منه دسمًا.
course: sweet
serves: 10
minutes: {prep: 15, cook: 20}
equipment: [مطحنة]
picture: tray-sweet brown dome
steps:
- do: نحمّص دقيق الشعير في مقلاة واسعة على نار متوسطة إلى هادئة 15 دقيقة مع التحريك.
  add: [barley-flour 350 g]
  timer: 15
  skill: [toast]
  cue: يسمرّ وتفوح رائحته.
- do: نحمّص السمسم وبذور الكتان واليانسون وبذور الشمر 5 دقائق، ثم نطحنها.
  add: [sesame 80 g or sunflower-seed, flaxseed 50 g, anise 2 tsp, fennel-seed 2 tsp]
  timer: 5
  cue: تبدأ البذور تطقطق.
- do: نخلط الكل بالملح، ونفركه بزيت الزيتون والعسل حتى يتماسك في الكف.
  add: [salt pinch, olive-oil 120 ml, honey 150 g]
  skill: [rub-in]
