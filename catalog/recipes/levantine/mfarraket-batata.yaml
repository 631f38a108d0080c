title: مفركة بطاطا
aliases: [بطاطا وبيض, مفركة, بطاطا بالبيض, Mfarakeh]
about: مكعبات بطاطا محمرة يُفرك معها البيض في المقلاة.
course: breakfast
labels: [kids]
serves: 4
minutes: {prep: 10, cook: 22}
picture: eggs yellow
steps:
- do: نقطّع البطاطس مكعبات صغيرة ونجففها.
  add: [potato 4]
  skill: [chop]
- do: نقليها في زيت الزيتون مع البصل والملح على نار متوسطة 18 دقيقة.
  add: [olive-oil 4 tbsp, onion 1 (مفروم), salt 1 tsp]
  timer: 18
  skill: [pan-fry]
  cue: تلين وتتحمر.
- do: نضيف البيض والبهار الحلو ونقلّب 3 دقائق، ثم ننثر البقدونس.
  add: [egg 5, allspice 0.5 tsp, parsley 0.25 (مفروم)]
  timer: 3
  skill: [scramble]
  cue: يتماسك البيض.
