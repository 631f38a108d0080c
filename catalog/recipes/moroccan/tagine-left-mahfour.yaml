title: طاجين اللفت المحفور
aliases: [اللحم باللفت, Moroccan Turnip Tagine]
about: اللفت المحفور صنف شتوي رفيع فيه مرارة خفيفة، ويقوم مقامه اللفت الصغير.
course: main
serves: 4
minutes: {prep: 20, cook: 130}
picture: tagine yellow
steps:
- do: نقلّب اللحم مع البصل والثوم وزيت الزيتون والبهارات والملح على نار متوسطة 10 دقائق.
  add: [bone-in-lamb 900 g, onion 1 (مفروم), garlic 3, olive-oil 4 tbsp, ground-ginger 2 tsp, turmeric 1 tsp, black-pepper 0.5 tsp, salt 1.25 tsp]
  timer: 10
  skill: [brown]
  cue: يتغير لون اللحم.
- do: نضيف الماء، ونطهو تحت الغطاء على نار هادئة 75 دقيقة.
  add: [water 650 ml]
  timer: 75
  skill: [stew]
  cue: يقارب اللحم النضج.
- do: نقشّر اللفت ونشقه طوليًا، ونسلقه في ماء مغلي 10 دقائق ثم نصفيه.
  add: [turnip 800 g, water]
  timer: 10
  skill: [blanch]
  cue: تخف رائحته الحادة.
- do: نضيف اللفت والكزبرة الخضراء والليمون المخلل إلى اللحم، ونطهو بغطاء موارب 35 دقيقة.
  add: [cilantro 0.5 (مفرومة), preserved-lemon 0.5]
  timer: 35
  cue: يلين اللفت ويصفرّ حتى قلبه.
