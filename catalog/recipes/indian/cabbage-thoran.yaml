title: ثوران الملفوف
aliases: [ملفوف بجوز الهند, توران, Cabbage Thoran]
about: ملفوف مفروم مع جوز الهند، من أصناف مأدبة السادية في كيرلا.
course: side
serves: 4
minutes: {prep: 15, cook: 12}
picture: vegetables yellow
steps:
- do: ندق جوز الهند مع الفلفل الأخضر والكمون والشالوت دقًا خشنًا.
  add: [coconut 80 g (مبشور), green-chili 2, cumin-seed 0.5 tsp, shallot 2]
  skill: [pound]
- do: نفرقع بذور الخردل مع ورق الكاري في زيت جوز الهند دقيقة.
  add: [mustard-seed 1 tsp, curry-leaf 12, coconut-oil 2 tbsp]
  timer: 1
  skill: [tasha]
  cue: تهدأ الفرقعة.
- do: نضيف الملفوف والكركم والملح والخليط المدقوق، ونغطي على نار هادئة 6 دقائق.
  add: [cabbage 500 g (مفروم ناعمًا), turmeric 0.5 tsp, salt 1 tsp]
  timer: 6
  cue: يذبل الملفوف.
- do: نقلّب دون غطاء 3 دقائق.
  timer: 3
  cue: يجف وتبقى فيه قرمشة.
