title: مليحي حوراني
aliases: [مليحي, منسف حوراني, Mleihi]
about: منسف حوران وجبل العرب، يُبنى على البرغل ويُسقى باللبن والسمن.
course: main
serves: 6
minutes: {prep: 25, cook: 145, wait: 480}
equipment: [خلاط]
picture: rice-platter cream
steps:
- do: نكسّر الجميد وننقعه في الماء في الثلاجة 8 ساعات، ثم نخلطه بالخلاط.
  add: [jameed 300 g, water 3.5 cup]
  wait: 480
  skill: [soak, blend]
- do: نسلق اللحم في الماء مع البصل والغار مغطى على نار هادئة 95 دقيقة وننزع الرغوة.
  add: [bone-in-lamb 1.5 kg, water 2.25 l, onion 1, bay-leaf 2]
  timer: 95
  skill: [simmer, skim]
  cue: يطرى اللحم.
- do: نحرّك الجميد مع الكركم حتى يغلي، ونضيف اللحم ومغرفتين من ماء سلقه ونطهو 25 دقيقة.
  add: [turmeric 1 tsp]
  timer: 25
  skill: [cook-yogurt]
  cue: ينفصل عن العظم.
- do: نطهو البرغل مع الملح في ضعف حجمه من ماء السلق، ونكمله بالماء إن نقص، مغطى على نار هادئة 22 دقيقة.
  add: [bulgur 550 g, salt 1 tsp]
  timer: 22
  skill: [simmer]
  cue: يطرى ويتشرب السائل.
- do: نمدّ البرغل ونسقيه من الصلصة، ونصفّ اللحم ونسكب السمن الساخن.
  add: [ghee 100 g]
  skill: [layer]
