title: شوربة القرع العسلي
aliases: [شوربة اليقطين, شوربة قرع, Pumpkin Soup]
about: يُشوى قرعها أولًا فتتركز حلاوته.
course: soup
serves: 4
minutes: {prep: 15, cook: 45}
equipment: [فرن, خلاط يدوي]
picture: soup orange
steps:
- do: نقلّب القرع والجزر والبصل والثوم بالزيت، ونشويها في فرن مسخّن على 210 درجات 35 دقيقة.
  add: [pumpkin 900 g (مكعبات), carrot 1, onion 1, garlic 3, olive-oil 3 tbsp]
  timer: 35
  skill: [roast]
  cue: تلين وتتحمر أطرافها.
- do: نغليها مع المرق والزنجبيل والملح 10 دقائق.
  add: [vegetable-stock 900 ml, ground-ginger 0.5 tsp, salt 1.25 tsp]
  timer: 10
  cue: يتفتت الجزر بالملعقة.
- do: نطحنها حتى تنعم وننثر بذور اليقطين.
  add: [pumpkin-seed 2 tbsp optional]
  skill: [blend]
