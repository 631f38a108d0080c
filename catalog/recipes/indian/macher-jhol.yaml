title: ماتشر جول
aliases: [مرق السمك البنغالي, Macher Jhol]
about: مرق سمك نهري رقيق بالبطاطس وحبة البركة، لا تخلو منه مائدة في البنغال.
course: main
serves: 4
minutes: {prep: 15, cook: 35}
picture: stew yellow
steps:
- do: نجفف السمك ونفركه بنصف الكركم ونصف الملح.
  add: [carp 700 g or tilapia (شرائح), turmeric 1.5 tsp, salt 1.75 tsp]
- do: نقليه في زيت الخردل الساخن 3 دقائق لكل وجه ونرفعه.
  add: [mustard-oil 5 tbsp]
  timer: 3
  skill: [pan-fry]
  cue: يصير ذهبيًا.
- do: نضع في الزيت حبة البركة والبطاطس، ثم الزنجبيل والكمون والطماطم وباقي الكركم، ونقلّب 8 دقائق.
  add: [nigella 0.5 tsp, potato 2 (أصابع عريضة), ginger 20 g (مبشور), cumin 2 tsp, tomato 1 (مفرومة)]
  timer: 8
  skill: [saute]
  cue: تذوب الطماطم.
- do: نضيف الماء والفلفل الأخضر وباقي الملح ونغلي 12 دقيقة.
  add: [water 2.5 cup, green-chili 3]
  timer: 12
  skill: [boil]
  cue: تلين البطاطس.
- do: نعيد السمك ونطهو على نار هادئة 5 دقائق.
  timer: 5
  cue: يسهل فصله عن الحسك.
