title: الرجلة المشرملة
aliases: [سلطة الرجلة المغربية, Moroccan Purslane Salad]
about: تحل محل البقولة في الصيف، وفي أوراقها حموضة طبيعية.
course: salad
serves: 4
minutes: {prep: 20, cook: 25}
picture: vegetables green
steps:
- do: نرمي السيقان الغليظة من الرجلة ونفرم الباقي، ونبخّره مع الثوم 15 دقيقة.
  add: [purslane 700 g, garlic 4]
  timer: 15
  skill: [steam]
  cue: تلين ويغمق لونها.
- do: نصفيها ونقلّبها مع الطماطم وزيت الزيتون والبهارات والملح 10 دقائق.
  add: [tomato 1 (مبشورة), olive-oil 4 tbsp, paprika 1.5 tsp, cumin 1 tsp, chili-powder pinch, salt 0.5 tsp]
  timer: 10
  skill: [saute]
  cue: يتبخر ماؤها.
- do: نزينها بالزيتون والليمون المخلل.
  add: [black-olive 50 g, preserved-lemon 0.25]
