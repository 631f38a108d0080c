title: تمن حائلي
aliases: [تمن حايل, تمن بالخضار, Hail Temmen]
about: أرز قصير الحبة يُطبخ لينًا مع القرع والخضار في شتاء حائل.
course: main
serves: 5
minutes: {prep: 20, cook: 115}
picture: rice-platter orange
steps:
- do: نحمّر اللحم والبصل في الزيت 10 دقائق.
  add: [bone-in-lamb 800 g, onion 2 (مفروم), vegetable-oil 3 tbsp]
  timer: 10
  skill: [brown]
  cue: يتحمر اللحم.
- do: نضيف الطماطم والبهارات واللومي والملح والماء، ونطهو تحت الغطاء على نار هادئة 70 دقيقة.
  add: [tomato 3 (مبشورة), gulf-spice 1 tbsp, dried-lime 2, salt 2.5 tsp, water 1.2 l]
  timer: 70
  skill: [simmer]
  cue: يطرى اللحم.
- do: نضيف القرع والكوسا والباذنجان والأرز المغسول، ونغطي على نار هادئة 35 دقيقة.
  add: [pumpkin 300 g (مكعبات), zucchini 1 (مكعبات), eggplant 1 (مكعبات), short-grain-rice 400 g]
  timer: 35
  skill: [absorb-rice]
  cue: يلين الأرز ويبقى رطبًا.
