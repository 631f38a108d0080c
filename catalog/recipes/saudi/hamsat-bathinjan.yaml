title: حمسة باذنجان
aliases: [حمسة الباذنجان بالطماطم, حمسة بيذنجان, Saudi Eggplant Hamsa]
about: مكعبات باذنجان تُحمس مع البصل والطماطم ودبس الرمان، للفطور أو العشاء.
course: breakfast
serves: 4
minutes: {prep: 10, cook: 24}
picture: saute brown
steps:
- do: نقلّب الباذنجان في الزيت في مقلاة واسعة على نار فوق المتوسطة 10 دقائق، ثم نرفعه.
  add: [eggplant 500 g (مكعبات صغيرة), vegetable-oil 4 tbsp]
  timer: 10
  skill: [pan-fry]
  cue: يتحمر وينكمش.
- do: نحمس البصل والفلفل الرومي والثوم في الزيت 5 دقائق.
  add: [onion 1 (مفروم), bell-pepper 1 (مفروم), garlic 2 (مهروس), vegetable-oil 1 tbsp]
  timer: 5
  skill: [saute]
  cue: يصفرّ البصل.
- do: نضيف الطماطم والكمون والملح ودبس الرمان، ونعيد الباذنجان ونغطيه على نار هادئة 8 دقائق.
  add: [tomato 2 (مفرومة), cumin 1 tsp, salt 0.75 tsp, pomegranate-molasses 1 tbsp]
  timer: 8
  skill: [simmer]
  cue: تتسبك الطماطم ويطرى الباذنجان تمامًا.
- do: نزينها بالبقدونس ونقدمها مع الخبز. تبقى في الثلاجة 3 أيام.
  add: [parsley 2 tbsp (مفروم), pita 4 optional]
