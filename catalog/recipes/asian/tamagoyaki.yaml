title: تاماغوياكي
aliases: [أومليت ياباني ملفوف, تاماجوياكي, Tamagoyaki]
about: عجة حلوة قليلًا تُلف طبقة فوق طبقة في مقلاة مستطيلة.
course: breakfast
serves: 2
minutes: {prep: 5, cook: 6}
picture: omelette yellow spiral
steps:
- do: نخفق البيض والسكر وصلصة الصويا والماء والملح دون رغوة.
  add: [egg 4, sugar 2 tsp, soy-sauce 1 tsp optional, water 2 tbsp, salt pinch]
  skill: [whisk]
- do: نمسح مقلاة صغيرة بالزيت ونصب طبقة رقيقة على نار متوسطة دقيقة، ثم نلفها إلى الطرف.
  add: [vegetable-oil 1 tbsp]
  timer: 1
  cue: يتماسك أسفلها ووجهها رطب.
- do: نصب طبقة جديدة تمتد تحت اللفافة ونلفها عليها، ونكرر نحو 4 دقائق ثم نقطعها شرائح.
  timer: 4
  skill: [pan-fry]
  cue: اللفافة متماسكة لا يسيل منها شيء.
