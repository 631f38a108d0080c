title: بطاطس بالحلبة الخضراء
aliases: [آلو ميثي, Aloo Methi]
about: طبق شتوي من شمال الهند، تنكمش فيه أوراق الحلبة حتى تلتصق بالبطاطس.
course: side
serves: 4
minutes: {prep: 20, cook: 27}
picture: vegetables green square
steps:
- do: نسخّن زيت الخردل مع الكمون والثوم والفلفل المجفف، ونقلّب البطاطس 7 دقائق.
  add: [mustard-oil 3 tbsp, cumin-seed 1 tsp, garlic 4, dried-chili 2, potato 500 g (مكعبات صغيرة)]
  timer: 7
  skill: [pan-fry]
  cue: تشقرّ حوافها.
- do: نضيف الحلبة الخضراء والكركم والملح، ونغطي على نار هادئة 12 دقيقة.
  add: [fresh-fenugreek 250 g (أوراق مفرومة), turmeric 0.5 tsp, salt 0.75 tsp]
  timer: 12
  cue: تنضج البطاطس.
- do: نضيف مسحوق المانجو ونقلّب دون غطاء 6 دقائق.
  add: [amchur 0.5 tsp]
  timer: 6
  cue: تجف الأوراق وتدكن.
