title: سجقات
aliases: [فوارغ, قشة, مصارين محشية, Sijuqat, Fawaregh]
about: أمعاء غنم محشوة بالأرز واللحم والعصفر، تُسلق ثم تُحمَّر بالسمن.
course: main
serves: 6
minutes: {prep: 70, cook: 85, wait: 30}
equipment: [قمع]
picture: rolls golden finger
steps:
- do: نقلب الأمعاء ونغسلها، ثم ننقعها في الخل والملح 30 دقيقة ونشطفها جيدًا.
  add: [casing 500 g, vinegar 1 cup, salt]
  wait: 30
  skill: [soak]
- do: نخلط الأرز المغسول باللحم والعصفر والبهارات والملح والماء.
  add: [short-grain-rice 400 g, minced-lamb 400 g, safflower 2 tsp, seven-spice 1 tbsp, salt 2 tsp, water 0.5 cup]
- do: نحشوها بالقمع حشوًا رخوًا، ونربطها بالخيط على مسافات.
  add: [twine]
  skill: [stuff-casing]
- do: نضعها في الماء المغلي مع الغار والهيل والملح ونثقبها بإبرة، ونطهوها نصف مغطاة على نار هادئة 70 دقيقة.
  add: [water 2.5 l, bay-leaf 3, cardamom 5, salt 2 tsp]
  timer: 70
  skill: [simmer]
  cue: يطرى الغلاف والأرز ولا أثر للون الوردي.
- do: نجففها ونحمّرها في السمن 6 دقائق.
  add: [ghee 3 tbsp or vegetable-oil]
  timer: 6
  skill: [pan-fry]
  cue: تصير ذهبية.
