title: فريتاتا السباغيتي
aliases: [عجة المكرونة, Frittata di Spaghetti]
about: زاد الرحلات في نابولي، وأصلها معكرونة الأمس.
course: main
serves: 4
minutes: {prep: 10, cook: 30}
picture: omelette golden
steps:
- do: نسلق السباغيتي في ماء مغلي مملح 8 دقائق، ونصفيها ونتركها تفتر.
  add: [spaghetti 280 g or gluten-free-pasta, water, salt]
  timer: 8
  skill: [boil-pasta]
  cue: تلين وتبقى متماسكة.
- do: نخفق البيض مع البارميزان والفلفل، ونخلطه بالسباغيتي والبروفولون.
  add: [egg 5, parmesan 50 g optional, black-pepper 0.5 tsp, provolone 100 g optional (مكعبات)]
  skill: [whisk]
- do: نفرد الخليط في مقلاة فيها زيت الزيتون، ونطهوه على نار متوسطة هادئة 8 دقائق لكل وجه، ونقلبه بطبق.
  add: [olive-oil 3 tbsp]
  timer: 8
  skill: [pan-fry]
  cue: يقرمش الوجهان ويتماسك البيض.
