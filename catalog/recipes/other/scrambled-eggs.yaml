title: بيض مخفوق
aliases: [بيض مقلب, سكرامبل, Scrambled Eggs]
about: بيض طري يُحرَّك على نار هادئة، ويُرفع قبل أن يجف.
course: breakfast
labels: [classic, kids]
serves: 2
minutes: {prep: 3, cook: 5}
picture: eggs yellow threads
steps:
- do: نخفق البيض مع الحليب والملح حتى يصير لونه واحدًا.
  add: [egg 4, milk 2 tbsp or water, salt 0.25 tsp]
  skill: [whisk]
- do: نذيب الزبدة في مقلاة غير لاصقة على نار بين الهادئة والمتوسطة، ونصب البيض. ندفعه بملعقة عريضة من الحافة إلى الوسط كلما تجمد أسفله، نحو 4 دقائق.
  add: [butter 15 g or olive-oil 1 tbsp]
  timer: 4
  skill: [scramble]
  cue: يصير كتلًا طرية متماسكة ولا يبقى بيض سائل.
- do: ننقله إلى الطبق فورًا كي لا تجففه حرارة المقلاة، ونرش الفلفل الأسود.
  add: [black-pepper pinch]
