title: الشربة الفاسية بالشعرية
aliases: [شربة مغربية بالخضر, Chorba Fassia]
about: شربة صفراء خفيفة بالزعفران والكرفس، تُقطع خضرها مكعبات صغيرة ولا تُثخَّن.
course: soup
labels: [ramadan]
serves: 6
minutes: {prep: 20, cook: 76}
picture: soup yellow
steps:
- do: نقلّب اللحم مع البصل والكرفس والزيت والبهارات والملح 8 دقائق.
  add: [veal 250 g (مكعبات صغيرة), onion 1 (مفروم), celery 2 (مفروم), olive-oil 2 tbsp, saffron pinch, black-pepper 0.5 tsp, turmeric 0.5 tsp, salt 2 tsp]
  timer: 8
  skill: [saute]
  cue: يذبل البصل.
- do: نضيف الماء، ونطهو تحت الغطاء على نار هادئة 35 دقيقة.
  add: [water 2 l]
  timer: 35
  skill: [simmer]
  cue: يبدأ اللحم يلين.
- do: نضيف الجزر واللفت والبطاطس والطماطم، ونكمل 25 دقيقة.
  add: [carrot 2 (مكعبات), turnip 1 (مكعبات), potato 2 (مكعبات), tomato 1 (مبشورة)]
  timer: 25
  cue: تلين الخضر.
- do: نضيف الشعيرية والبقدونس ونطهو 8 دقائق.
  add: [vermicelli 60 g or rice-vermicelli, parsley 0.25 (مفروم)]
  timer: 8
  cue: تطرى الشعيرية.
