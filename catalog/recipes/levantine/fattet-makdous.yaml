title: فتة مكدوس
aliases: [فتة باذنجان محشي, Fattet Makdous]
about: فتة دمشقية بباذنجان صغير محشو باللحم، ولا صلة لها بالمكدوس المخلل إلا الشكل.
course: main
labels: [ramadan, guests]
serves: 5
minutes: {prep: 45, cook: 50}
equipment: [فرن, حفارة كوسا]
picture: fatteh white
steps:
- do: نحمّر اللحم والبصل مع البهارات والملح 10 دقائق.
  add: [minced-lamb 350 g, onion 1 (مفروم), seven-spice 1 tsp, salt 0.75 tsp]
  timer: 10
  skill: [brown]
  cue: لا أثر للون الوردي.
- do: نحفر الباذنجان ونحشوه باللحم، ونقليه في الزيت 8 دقائق.
  add: [baby-eggplant 900 g, vegetable-oil 6 tbsp]
  timer: 8
  skill: [core, stuff, pan-fry]
  cue: يذبل قشره.
- do: نطهوه في الماء مع معجون الطماطم ودبس الرمان والملح 20 دقيقة.
  add: [water 2.5 cup, tomato-paste 3 tbsp, pomegranate-molasses 2 tbsp, salt 0.5 tsp]
  timer: 20
  skill: [simmer]
  cue: يطرى وتثخن الصلصة.
- do: نحمّص مربعات الخبز في فرن مسخَّن إلى 190 درجة 8 دقائق.
  add: [pita 2 or gluten-free-bread 5]
  timer: 8
  skill: [toast]
  cue: تتقرمش.
- do: نخفق الزبادي بالطحينة والثوم والملح.
  add: [yogurt 700 g or soy-yogurt, tahini 3 tbsp optional, garlic 2 (مهروس), salt 0.5 tsp]
  skill: [whisk]
- do: نسقي الخبز بالصلصة، ونضع الباذنجان والزبادي ثم البقدونس والصنوبر.
  add: [parsley 0.25 (مفروم), pine-nut 30 g optional (محمص)]
  skill: [layer]
