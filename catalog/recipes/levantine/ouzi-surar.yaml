title: صرر الأوزي
aliases: [أوزي شامي, أوزي صرر, Ouzi Parcels]
about: صرر أعراس دمشق، رقائق عجين تضم أرزًا بالبازلاء واللحم والمكسرات.
course: main
labels: [ramadan, guests]
serves: 6
minutes: {prep: 45, cook: 120, wait: 30}
equipment: [فرن]
picture: pie golden dome
steps:
- do: نحمّر اللحم في السمن، ثم نضيف الماء والهيل والملح ونطهوه مغطى على نار هادئة 65 دقيقة.
  add: [lamb 500 g (مكعبات صغيرة), ghee 1 tbsp or vegetable-oil, water 1 l, cardamom 4, salt 1 tsp]
  timer: 65
  skill: [brown, simmer]
  cue: يطرى اللحم ويبقى نحو ثلثي السائل.
- do: نضيف الأرز المغسول والبازلاء والبهارات والملح، ونطهو مغطى على نار هادئة 18 دقيقة.
  add: [basmati-rice 350 g, green-pea 250 g, seven-spice 2 tsp, salt 0.75 tsp]
  timer: 18
  skill: [absorb-rice]
  cue: يجف السائل.
- do: نخلطه باللوز ونفرده ليبرد 30 دقيقة.
  add: [almond 80 g optional (محمص)]
  wait: 30
- do: نبطّن وعاء صغيرًا برقاقتين من الفيلو مدهونتين بالسمن، ونملؤه ونطوي الأطراف، ثم نقلب الصرة في صينية ونكرر.
  add: [filo 12, ghee 90 g or vegetable-oil]
  skill: [filo, stuff]
- do: ندهن الصرر بما بقي من السمن ونخبزها في فرن مسخَّن إلى 190 درجة 22 دقيقة.
  timer: 22
  skill: [bake]
  cue: تصير ذهبية مقرمشة.
