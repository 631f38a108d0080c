title: منسف أردني
aliases: [منسف, منسف بالجميد, Mansaf]
about: طبق الأردن في الأعراس والأعياد، لحم بلدي يُطبخ بالجميد الكركي ويُصف فوق الأرز والشراك.
course: main
labels: [classic, eid, guests]
serves: 6
minutes: {prep: 30, cook: 150, wait: 720}
equipment: [خلاط, سدر كبير]
picture: rice-platter yellow
steps:
- do: نكسّر الجميد وننقعه في الماء في الثلاجة 12 ساعة، ثم نخلطه بالخلاط ونصفيه.
  group: للشراب
  add: [jameed 400 g, water 1 l]
  wait: 720
  skill: [soak, blend]
- do: نغلي اللحم في الماء وننزع الرغوة، ثم نضيف البصل والهيل والغار ونطهوه مغطى على نار هادئة 90 دقيقة.
  add: [bone-in-lamb 1.8 kg, water 2 l, onion 1, cardamom 6, bay-leaf 2]
  timer: 90
  skill: [simmer, skim]
  cue: يقارب اللحم النضج.
- do: نحرّك الجميد في قدر على نار متوسطة حتى يغلي، ثم نضيف اللحم ونصف مرقه المصفى ونطهو دون غطاء 35 دقيقة.
  timer: 35
  skill: [cook-yogurt]
  cue: يكاد اللحم ينفصل عن العظم.
- do: نغسل الأرز ونقلّبه بالسمن والكركم والملح، ونضيف الماء المغلي ونطهوه مغطى على نار هادئة 20 دقيقة.
  group: للأرز
  add: [short-grain-rice 700 g, ghee 4 tbsp or vegetable-oil, turmeric 1 tsp, salt 1.5 tsp, water 1 l]
  timer: 20
  skill: [absorb-rice]
  cue: يجف الماء وتنضج الحبة.
- do: نحمّص اللوز في السمن على نار متوسطة 3 دقائق.
  group: للتقديم
  add: [almond 80 g optional, ghee 1 tbsp or vegetable-oil]
  timer: 3
  skill: [toast]
  cue: يصير ذهبيًا.
- do: نفرش خبز الصاج في السدر ونسقيه بالشراب، ثم نضع الأرز واللحم واللوز والبقدونس، ونقدّم بقية الشراب ساخنة.
  add: [saj-bread 2 optional, parsley 0.25 optional]
  skill: [layer]
