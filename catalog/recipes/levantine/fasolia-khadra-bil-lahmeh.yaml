title: لوبية باللحمة
aliases: [يخنة لوبية, فاصوليا خضراء باللحمة الشامية, فاصوليا خضراء باللحمة, إيدام فاصوليا خضراء, Loubieh bil Lahmeh]
about: يخنة الفاصوليا الخضراء اللبنانية، تُذبَّل قرونها مع الثوم قبل أن تلقى المرق.
course: main
serves: 5
minutes: {prep: 20, cook: 105}
picture: stew red
steps:
- do: نحمّر اللحم والبصل في الزيت، ثم نضيف الماء ونطهو مغطى على نار هادئة 60 دقيقة.
  add: [lamb 500 g (مكعبات), onion 1 (مفروم), vegetable-oil 1 tbsp, water 3.5 cup]
  timer: 60
  skill: [brown, simmer]
  cue: يقارب اللحم النضج.
- do: نقلّب الفاصوليا مقطعة مع الثوم في زيت الزيتون 10 دقائق.
  add: [green-bean 800 g, garlic 6 (شرائح), olive-oil 3 tbsp]
  timer: 10
  skill: [saute]
  cue: تذبل.
- do: نضيفها إلى اللحم مع الطماطم ومعجونها والبهارات والملح، ونطهو 30 دقيقة.
  add: [tomato 4 (مبشورة), tomato-paste 2 tbsp, seven-spice 1.5 tsp, salt 1.75 tsp]
  timer: 30
  skill: [stew]
  cue: تطرى ويثخن المرق.
