title: آلو غوبي
aliases: [بطاطس وقرنبيط هندي, الو جوبي, Aloo Gobi]
about: بطاطس وقرنبيط بالكركم ينضجان في بخارهما دون مرق، على طريقة البنجاب.
course: side
serves: 4
minutes: {prep: 15, cook: 30}
picture: vegetables yellow
steps:
- do: نسخّن الزيت مع الكمون، ونحمّر البطاطس والقرنبيط على نار متوسطة عالية 8 دقائق.
  add: [vegetable-oil 4 tbsp, cumin-seed 1 tsp, potato 3 (مكعبات), cauliflower 500 g (زهرات)]
  timer: 8
  skill: [brown]
  cue: تتنقّط الزهرات بالبني.
- do: نضيف الزنجبيل والطماطم والبهارات والملح، ونغطي على نار هادئة 18 دقيقة ونقلّب أحيانًا، ونرش قليلًا من الماء إن التصقت.
  add: [ginger 20 g (مفروم), tomato 1 (مفرومة), turmeric 0.75 tsp, coriander 2 tsp, chili-powder 0.5 tsp, salt 1.25 tsp]
  timer: 18
  cue: تلين البطاطس.
- do: نضيف الغارام ماسالا ونقلّب دون غطاء 3 دقائق، وننثر الكزبرة الخضراء.
  add: [garam-masala 0.5 tsp, cilantro 10 g]
  timer: 3
  cue: تجف المقلاة.
