title: بيبيروناتا
aliases: [فلفل رومي مطبوخ بالطماطم, Peperonata]
about: فلفل حلو يُطهى ببطء في مائه حتى يصير كالحرير.
course: side
serves: 4
minutes: {prep: 15, cook: 42}
picture: vegetables red
steps:
- do: نشوّح البصل والثوم في زيت الزيتون على نار متوسطة 6 دقائق.
  add: [red-onion 2 (شرائح), garlic 1, olive-oil 4 tbsp]
  timer: 6
  skill: [saute]
  cue: يذبل البصل.
- do: نضيف الفلفل الرومي والملح، ونغطي على نار هادئة 15 دقيقة.
  add: [red-bell-pepper 3 (شرائح), yellow-bell-pepper 2 (شرائح), salt 1 tsp]
  timer: 15
  cue: تلين الشرائح.
- do: نضيف الطماطم المصفاة والخل، ونطهو مكشوفًا 20 دقيقة.
  add: [passata 250 g, grape-vinegar 1 tbsp]
  timer: 20
  skill: [reduce]
  cue: تغلف الصلصة الشرائح.
