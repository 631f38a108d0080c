title: ساندويتش بيض
aliases: [سندوتش بيض بالجبن, صامولي بيض, Egg Sandwich]
about: قرص بيض بالجبن في خبز طري، لفطور سريع قبل المدرسة أو العمل.
course: breakfast
labels: [classic, kids]
serves: 2
minutes: {prep: 5, cook: 5}
picture: sandwich yellow
steps:
- do: نخفق البيض بالشوكة مع الملح والفلفل الأسود.
  add: [egg 3, salt 0.25 tsp, black-pepper pinch]
  skill: [whisk]
- do: نسخّن الزيت في مقلاة واسعة على نار متوسطة، ونصب البيض ونتركه دقيقتين.
  add: [vegetable-oil 2 tsp]
  timer: 2
  skill: [pan-fry]
  cue: يثبت أسفله وينفصل عن المقلاة.
- do: نقسمه بعدد الأرغفة ونقلب كل قطعة، ونضع فوقها الجبن ونتركها دقيقة.
  add: [cheese-slices 2 optional or vegan-cheese 40 g]
  timer: 1
  cue: ينضج البيض من الداخل فلا يسيل منه شيء.
- do: نشق الخبز بالطول، ونطوي فيه البيض مع شرائح الطماطم.
  add: [bread-roll 2 or gluten-free-bread, tomato 1 (شرائح)]
