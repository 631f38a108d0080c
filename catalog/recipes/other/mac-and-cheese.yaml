title: ماك آند تشيز
aliases: [مكرونة بالجبن, معكرونة بالشيدر, Mac and Cheese]
about: يُذاب جبنها بعيدًا عن النار فتبقى الصلصة ملساء.
course: main
labels: [classic, kids]
serves: 4
minutes: {prep: 10, cook: 18}
picture: short-pasta yellow
steps:
- do: نسلق المعكرونة 8 دقائق ونصفيها.
  add: [elbow-macaroni 320 g or gluten-free-pasta]
  timer: 8
  skill: [boil-pasta]
  cue: تلين وتبقى متماسكة.
- do: نقلّب الدقيق في الزبدة حتى يرغي، ونضيف الحليب تدريجيًا مع الخفق، نحو 8 دقائق.
  add: [flour 35 g or rice-flour, butter 45 g, milk 650 ml]
  timer: 8
  skill: [roux]
  cue: تغلّف الصلصة الملعقة.
- do: نطفئ النار ونذيب فيها الجبن مع الملح والبابريكا، ثم نقلّب المعكرونة.
  add: [cheddar 250 g (مبشور), salt 0.75 tsp, paprika 0.5 tsp]
