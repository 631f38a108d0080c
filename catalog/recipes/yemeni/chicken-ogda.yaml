title: عقدة دجاج
aliases: [عقدة الدجاج, عقده, Chicken Ogda]
about: دجاج وخضار تُطهى حتى تنعقد صلصتها، من أشهر أطباق المطاعم الشعبية اليمنية.
course: main
labels: [classic]
serves: 4
minutes: {prep: 20, cook: 45}
picture: stew orange
steps:
- do: نشوّح البصل في الزيت على نار متوسطة 5 دقائق.
  add: [onion 2 (مفروم), vegetable-oil 3 tbsp]
  timer: 5
  skill: [saute]
  cue: يذبل البصل.
- do: نضيف الدجاج والثوم والحوائج والملح ونقلب 8 دقائق.
  add: [chicken-breast 600 g (مكعبات), garlic 4, hawaij 1 tbsp, salt 1.5 tsp]
  timer: 8
  skill: [brown]
  cue: يبيض الدجاج من كل جانب.
- do: نضيف البطاطس والجزر والطماطم والفلفل الحار والماء، ونغطي على نار هادئة 25 دقيقة.
  add: [potato 2 (مكعبات صغيرة), carrot 1 (مكعبات), tomato 3 (مفرومة), green-chili 2, water 1 cup]
  timer: 25
  skill: [stew]
  cue: تلين الخضار والدجاج ناضج من الداخل.
- do: نفتت الدجاج بالملعقة ونقلب على نار عالية 5 دقائق، ثم ننثر الكزبرة الخضراء.
  add: [cilantro 0.25]
  timer: 5
  skill: [reduce]
  cue: تنعقد الصلصة حول القطع.
