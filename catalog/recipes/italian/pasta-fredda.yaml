title: سلطة الباستا الإيطالية
aliases: [سلطة مكرونة بالموزاريلا, سلطة مكرونة باردة, Pasta Fredda]
about: معكرونة الصيف الباردة، تتبيلتها عصير الطماطم والزيت بلا مايونيز.
course: salad
serves: 4
minutes: {prep: 15, cook: 15, wait: 30}
picture: short-pasta red spiral
steps:
- do: نتبل الطماطم بزيت الزيتون والأوريغانو والملح.
  add: [cherry-tomato 350 g (أرباع), olive-oil 4 tbsp, oregano 1 tsp, salt 0.5 tsp]
  skill: [dress]
- do: نسلق المعكرونة في ماء مغلي مملح 9 دقائق، ونصفيها وننشرها حتى تفتر.
  add: [fusilli 300 g or gluten-free-pasta, water, salt]
  timer: 9
  skill: [boil-pasta]
  cue: تلين وتبقى متماسكة.
- do: نخلطها بالطماطم والموزاريلا والزيتون والريحان، ونبرّدها 30 دقيقة.
  add: [fresh-mozzarella 200 g optional (مكعبات), black-olive 60 g, basil 15 g]
  wait: 30
