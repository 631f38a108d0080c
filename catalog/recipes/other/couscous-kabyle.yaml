title: كسكس قبائلي باللوبيا الخضراء
aliases: [سكسو, طعام قبائلي, كسكس جزائري, Kabyle Couscous]
about: كسكس جبال القبائل، يُدهن بزيت الزيتون وتُقطّع خضاره صغيرة مع اللوبيا.
course: main
serves: 6
minutes: {prep: 35, cook: 100}
equipment: [كسكاس]
picture: couscous red
steps:
- do: نحمّر اللحم والبصل في الزيت مع البابريكا ورأس الحانوت، ثم نضيف الطماطم والماء والملح ونغطيه على نار هادئة 50 دقيقة.
  add: [bone-in-lamb 900 g, onion 2 (مفروم), olive-oil 3 tbsp, paprika 1 tbsp, ras-el-hanout 1 tsp, tomato 3 (مبشورة), water 2 l, salt 2.5 tsp]
  timer: 50
  cue: يبدأ اللحم يلين.
- do: نضيف الفاصوليا والجزر واللفت. نبلل الكسكس بالماء ونفوّره فوق المرق 20 دقيقة.
  add: [green-bean 300 g (قطع صغيرة), carrot 2 (مكعبات), turnip 1 (مكعبات), couscous 600 g, water 1 cup]
  timer: 20
  skill: [steam-couscous]
  cue: ينفذ البخار منه.
- do: نفرّغه ونرشه بالماء والملح ونفركه. نضيف الكوسا واللوبيا إلى المرق ونفوّره ثانية 20 دقيقة.
  add: [water 1 cup, salt 0.5 tsp, zucchini 2, cooked-black-eyed-pea 240 g]
  timer: 20
  cue: تنتفخ الحبات وينضج اللحم.
- do: نفركه بزيت الزيتون ونقدّمه مع المرق والخضار واللحم.
  add: [olive-oil 5 tbsp]
