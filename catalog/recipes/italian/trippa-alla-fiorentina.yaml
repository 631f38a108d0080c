title: كرشة فلورنسا بالطماطم
aliases: [تريبا, Trippa alla Fiorentina]
about: تبيعها أكشاك في ساحات فلورنسا غداء للعمال.
course: main
serves: 4
minutes: {prep: 20, cook: 150}
picture: stew red
steps:
- do: نسلق الكرشة في ماء وفير على نار هادئة 90 دقيقة والقدر نصف مغطى، ثم نصفيها ونقطعها شرائط.
  add: [tripe 900 g (منظفة), water]
  timer: 90
  skill: [boil]
  cue: تدخلها الشوكة.
- do: نشوّح البصل والجزر والكرفس في زيت الزيتون على نار متوسطة 8 دقائق.
  add: [onion 1 (مفروم), carrot 1 (مفروم), celery 1 (مفروم), olive-oil 4 tbsp]
  timer: 8
  skill: [saute]
  cue: تلين الخضار.
- do: نضيف الكرشة والطماطم والملح والفلفل، ونطهو مغطى على نار هادئة 45 دقيقة، ثم نرش البارميزان.
  add: [canned-tomato 500 g, salt 1.25 tsp, black-pepper 0.5 tsp, parmesan 50 g optional]
  timer: 45
  skill: [stew]
  cue: تطرى تمامًا وتثخن الصلصة.
