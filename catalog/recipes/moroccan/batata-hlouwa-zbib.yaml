title: البطاطا الحلوة المعسلة بالزبيب
aliases: [سلطة البطاطا الحلوة المغربية, Moroccan Sweet Potato Salad]
about: مقبّل شتوي حلو، تنضج بطاطاه في ماء الزعفران حتى يصير شرابًا.
course: salad
serves: 4
minutes: {prep: 10, cook: 25}
picture: vegetables orange
steps:
- do: نطهو البطاطا الحلوة مع الماء والزيت والبهارات والملح مغطاة على نار متوسطة 15 دقيقة.
  add: [sweet-potato 600 g (مكعبات), water 250 ml, vegetable-oil 2 tbsp, saffron pinch, ground-ginger 0.5 tsp, salt 0.25 tsp]
  timer: 15
  skill: [simmer]
  cue: تقارب النضج.
- do: نضيف الزبيب والعسل والقرفة، ونطهو دون غطاء 10 دقائق.
  add: [raisin 60 g, honey 2 tbsp, cinnamon 1 tsp]
  timer: 10
  skill: [reduce]
  cue: يغلّفها شراب كثيف.
