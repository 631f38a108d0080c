title: مرق كوارع يمني
aliases: [كراعين يمنية, مرق مقادم يمني, Yemeni Trotter Broth]
about: مرق لزج بالحوائج يُطهى ساعات، ويُشرب في برد صنعاء.
course: soup
serves: 4
minutes: {prep: 20, cook: 195}
picture: soup yellow
steps:
- do: نغلي الكوارع في ماء وفير مع الخل 15 دقيقة، ثم نرمي الماء ونغسلها.
  add: [trotters 1.5 kg (غنم منظفة), water, vinegar 3 tbsp]
  timer: 15
  skill: [blanch]
  cue: تخرج الرغوة.
- do: نطهوها في الماء مع البصل والثوم والطماطم والحوائج مغطاة على نار هادئة 3 ساعات.
  add: [water 2.5 l, onion 2 (مفروم), garlic 6, tomato 1 (مفرومة), hawaij 1 tbsp]
  timer: 180
  skill: [simmer]
  cue: تنفصل عن العظم.
- do: نضيف الملح والكزبرة الخضراء ونقدمها مع الليمون.
  add: [salt 2 tsp, cilantro 0.25, lime 2]
