title: شوربة صينية حارة وحامضة
aliases: [شوربة هوت اند ساور, Hot and Sour Soup]
about: حرارتها من الفلفل الأبيض، ويضاف خلها بعد إطفاء النار ليبقى حادًا.
course: soup
serves: 4
minutes: {prep: 15, cook: 15}
picture: soup brown
steps:
- do: نغلي المرق مع الفطر والجزر وبراعم الخيزران 8 دقائق.
  add: [chicken-stock 1.2 l, shiitake 120 g (طازج شرائح), carrot 1 (عيدان), bamboo-shoot 100 g (معلبة)]
  timer: 8
  skill: [simmer]
  cue: يلين الجزر.
- do: نضيف التوفو وصلصة الصويا والنشا المذاب في الماء ونطهو 3 دقائق.
  add: [tofu 150 g optional (عيدان), soy-sauce 3 tbsp or coconut-aminos, cornstarch 3 tbsp, water 80 ml]
  timer: 3
  skill: [thicken]
  cue: تغلف الشوربة الملعقة.
- do: نصب البيض ببطء ونتركه يغلي دقيقة.
  add: [egg 2 optional (مخفوق)]
  timer: 1
  cue: ينعقد شرائط.
- do: نطفئ النار ونضيف الخل الأسود والفلفل الأبيض وزيت السمسم.
  add: [black-vinegar 4 tbsp or rice-vinegar, white-pepper 1 tsp, sesame-oil 1 tsp optional]
