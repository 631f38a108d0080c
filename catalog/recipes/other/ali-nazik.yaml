title: علي نازك
aliases: [علي نازيك, كباب علي نازك, Ali Nazik]
about: طبق من عنتاب، لحم ساخن على باذنجان مشوي بالزبادي والثوم.
course: main
serves: 4
minutes: {prep: 20, cook: 50}
equipment: [فرن]
picture: dip white
steps:
- do: نثقب الباذنجان ونشويه تحت شواية الفرن 35 دقيقة مع التقليب.
  add: [eggplant 3]
  timer: 35
  skill: [roast]
  cue: يسودّ قشره ويلين.
- do: نقشّره ونفرمه، ونخلطه دافئًا بالزبادي والثوم والملح.
  add: [greek-yogurt 350 g or soy-yogurt, garlic 2, salt 0.75 tsp]
- do: نحمّر اللحم في الزبدة مع معجون الفلفل والفلفل الحلبي والملح 12 دقيقة.
  add: [minced-lamb 400 g, butter 30 g or olive-oil, pepper-paste 1 tbsp, aleppo-pepper 1 tsp, salt 0.5 tsp]
  timer: 12
  skill: [brown]
  cue: لا أثر للون الوردي.
- do: نغرفه بدهنه فوق الباذنجان.
