title: دجاج كاداي
aliases: [كداي دجاج, كراهي دجاج بالفلفل الرومي, Kadai Chicken]
about: يحمل اسم المقلاة الهندية العميقة، ويتميز بالكزبرة المجروشة وقطع الفلفل الرومي.
course: main
serves: 4
minutes: {prep: 20, cook: 40}
picture: saute red
steps:
- do: نحمّص الكزبرة الحب والكمون والفلفل المجفف 3 دقائق على نار هادئة، ثم ندقها خشنة.
  add: [coriander-seed 2 tbsp, cumin-seed 1 tsp, dried-chili 3]
  timer: 3
  skill: [toast, pound]
  cue: تفوح رائحتها.
- do: نحمّر الدجاج والبصل في الزيت مع معجون الزنجبيل والثوم على نار عالية 10 دقائق.
  add: [chicken-pieces 900 g (صغيرة), onion 1 (مفروم), vegetable-oil 4 tbsp, ginger-garlic-paste 2 tbsp]
  timer: 10
  skill: [brown]
  cue: تصير الأطراف ذهبية.
- do: نضيف الطماطم والملح والكركم والبهارات المدقوقة، ونغطي على نار متوسطة 18 دقيقة.
  add: [tomato 4 (مفرومة), salt 1.75 tsp, turmeric 0.5 tsp]
  timer: 18
  skill: [simmer]
  cue: لا أثر للون الوردي عند العظم.
- do: نضيف الفلفل الرومي والزنجبيل وورق الحلبة المجفف، ونقلّب على نار عالية 6 دقائق.
  add: [green-bell-pepper 2 (مربعات), ginger 15 g (أعواد رفيعة), kasuri-methi 2 tsp]
  timer: 6
  skill: [bhuna]
  cue: ينفصل الزيت وتلتصق الصلصة بالدجاج.
