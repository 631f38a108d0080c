title: قهوة مفور
aliases: [مفور, بن مفور, Mufawar Coffee]
about: بن يُفوَّر مع الحليب والهيل في المقاهي اليمنية.
course: drink
serves: 4
minutes: {prep: 5, cook: 10}
picture: hot-drink brown
steps:
- do: نغلي الماء مع البن والهيل والقرفة والسكر 6 دقائق.
  add: [water 3 cup, coffee 3 tbsp, ground-cardamom 1 tsp, cinnamon 0.25 tsp, sugar 2 tbsp]
  timer: 6
  skill: [boil]
  cue: تهبط رغوته.
- do: نضيف الحليب ونتركه يفور على نار هادئة 4 دقائق، ثم نصفيه.
  add: [evaporated-milk 180 ml or oat-milk or coconut-milk]
  timer: 4
  skill: [simmer]
  cue: يرتفع ويتجانس لونه.
