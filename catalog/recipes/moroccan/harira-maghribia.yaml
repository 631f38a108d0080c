title: الحريرة المغربية
aliases: [حريرة فاسية, حريرة رمضان, Moroccan Harira]
about: حساء إفطار رمضان، تعطيه التدويرة من الدقيق والماء قوامه الحريري.
course: soup
labels: [classic, ramadan]
serves: 8
minutes: {prep: 25, cook: 110, wait: 600}
picture: soup red
steps:
- do: ننقع الحمص في ماء وفير 10 ساعات ثم نصفيه.
  add: [chickpea 150 g, water]
  wait: 600
  skill: [soak]
- do: نقلّب اللحم مع البصل والكرفس والبقدونس والزيت والبهارات على نار متوسطة 10 دقائق.
  add: [lamb 300 g (مكعبات صغيرة), onion 1 (مبشور), celery 3 (مفروم بأوراقه), parsley 0.5 (مفروم), vegetable-oil 3 tbsp, ground-ginger 2 tsp, turmeric 1 tsp, black-pepper 1 tsp, cinnamon 0.5 tsp]
  timer: 10
  skill: [saute]
  cue: يتغير لون اللحم.
- do: نضيف الحمص والعدس والماء ونغليها، ثم نطهو تحت الغطاء على نار هادئة 65 دقيقة.
  add: [brown-lentil 100 g, water 2.3 l]
  timer: 65
  skill: [simmer]
  cue: تُهرس الحبة بسهولة.
- do: نضيف الطماطم ومعجون الطماطم والملح والسمن، ونطهو 23 دقيقة.
  add: [tomato 800 g (مطحونة), tomato-paste 3 tbsp, salt 1 tbsp, smen 1 tsp optional]
  timer: 23
  cue: يزول طعم الطماطم النيئة.
- do: نخفق الدقيق في الماء البارد ونصبه خيطًا مع التحريك، ثم نضيف الشعيرية والكزبرة الخضراء ونطهو 12 دقيقة.
  add: [flour 90 g or cornstarch 45 g, water 400 ml, vermicelli 50 g or rice-vermicelli, cilantro 1 (مفرومة)]
  timer: 12
  skill: [thicken]
  cue: تختفي الرغوة ويصير الحساء مخمليًا.
