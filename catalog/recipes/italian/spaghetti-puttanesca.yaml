title: سباغيتي بوتانيسكا
aliases: [مكرونة بالزيتون والقبار, Spaghetti Puttanesca]
about: صلصة من نابولي تأخذ ملوحتها كلها من الزيتون والقبار والأنشوجة.
course: main
serves: 4
minutes: {prep: 10, cook: 25}
picture: long-pasta red
steps:
- do: نقلّب الثوم والأنشوجة والفلفل المجروش في زيت الزيتون على نار هادئة 3 دقائق.
  add: [garlic 3 (مفروم), anchovy 6 optional, chili-flakes 0.5 tsp, olive-oil 4 tbsp]
  timer: 3
  skill: [saute]
  cue: يصفرّ الثوم.
- do: نضيف الطماطم والزيتون والقبار ونطهو على نار متوسطة 12 دقيقة.
  add: [canned-tomato 600 g (مهروسة), black-olive 100 g (بلا نوى), caper 2 tbsp (مغسول)]
  timer: 12
  skill: [reduce]
  cue: تثخن الصلصة.
- do: نسلق السباغيتي في ماء مغلي قليل الملح 9 دقائق.
  add: [spaghetti 400 g or gluten-free-pasta, water, salt]
  timer: 9
  skill: [boil-pasta]
  cue: تلين وتبقى متماسكة.
- do: نقلّبها في الصلصة مع البقدونس ونقدمها فورًا.
  add: [parsley 3 tbsp (مفروم)]
