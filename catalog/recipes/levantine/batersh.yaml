title: باطرش حموي
aliases: [باطرش, Batersh]
about: طبق حماة، متبل باذنجان دافئ تعلوه صلصة لحم وطماطم.
course: main
serves: 4
minutes: {prep: 20, cook: 60, wait: 15}
equipment: [فرن]
picture: dip red
steps:
- do: نثقب الباذنجان ونشويه في فرن مسخَّن إلى 240 درجة 40 دقيقة.
  add: [eggplant 1.2 kg]
  timer: 40
  skill: [roast]
  cue: يسودّ قشره ويهبط.
- do: نقشّره ونصفيه 15 دقيقة، ثم نهرسه مع الطحينة والزبادي والثوم والملح.
  add: [tahini 4 tbsp optional, yogurt 200 g or soy-yogurt, garlic 3 (مهروس), salt 1 tsp]
  wait: 15
  skill: [mash]
- do: نحمّر اللحم في السمن 8 دقائق.
  add: [minced-lamb 350 g, ghee 1 tbsp or olive-oil]
  timer: 8
  skill: [brown]
  cue: لا أثر للون الوردي.
- do: نضيف معجون الطماطم والماء والفلفل الأسود والملح، ونطهو 12 دقيقة.
  add: [tomato-paste 3 tbsp, water 1 cup, black-pepper 0.5 tsp, salt 0.5 tsp]
  timer: 12
  skill: [reduce]
  cue: تثخن الصلصة.
- do: نمدّ الباذنجان ونسكب الصلصة فوقه، وننثر البقدونس والجوز.
  add: [parsley 0.25 (مفروم), walnut 40 g optional]
