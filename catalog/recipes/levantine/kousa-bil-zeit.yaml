title: كوسا بالزيت
aliases: [كوسا بالزيت والبندورة, Kousa bi Zeit]
about: كوسا صيفية تُطبخ بعصير الطماطم والنعناع، وتؤكل فاترة.
course: side
serves: 4
minutes: {prep: 12, cook: 32}
picture: vegetables red
steps:
- do: نذبّل البصل والثوم في زيت الزيتون 6 دقائق.
  add: [onion 1 (مفروم), garlic 4 (شرائح), olive-oil 5 tbsp]
  timer: 6
  skill: [saute]
  cue: يلين البصل.
- do: نضيف الكوسا دوائر سميكة ونقلّب 6 دقائق.
  add: [zucchini 800 g]
  timer: 6
  skill: [chop]
  cue: تتورد.
- do: نضيف الطماطم والملح والنعناع المجفف، ونطهو مغطى على نار هادئة 20 دقيقة.
  add: [tomato 4 (مفرومة), salt 1.25 tsp, dried-mint 2 tsp]
  timer: 20
  skill: [stew]
  cue: تطرى الكوسا وتتسبك الصلصة.
