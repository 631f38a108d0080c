title: شوربة الحمص بالمعكرونة
aliases: [باستا بالحمص, Pasta e Ceci]
about: طبق يوم الجمعة في مطاعم روما الشعبية، ويغلب عليه إكليل الجبل.
course: soup
serves: 4
minutes: {prep: 10, cook: 35}
picture: soup golden
steps:
- do: نقلّب الثوم وإكليل الجبل والأنشوجة ومعجون الطماطم في زيت الزيتون على نار هادئة 3 دقائق.
  add: [garlic 2 (مفروم), fresh-rosemary 2, anchovy 2 optional, tomato-paste 1 tbsp, olive-oil 4 tbsp]
  timer: 3
  skill: [saute]
  cue: تفوح الرائحة.
- do: نضيف الحمص والماء والملح، ونغطي القدر ونطهو على نار هادئة 20 دقيقة ثم نهرس بعضه.
  add: [cooked-chickpea 500 g, water 1.1 l, salt 1 tsp]
  timer: 20
  skill: [simmer, mash]
  cue: يطرى الحمص جدًا.
- do: نضيف المعكرونة ونطهو 10 دقائق مع التحريك، ونزيد ماء ساخنًا إن جف الحساء.
  add: [ditalini 180 g or gluten-free-pasta]
  timer: 10
  cue: تنضج ويثخن الحساء.
