title: تشامبوتا الخضار
aliases: [يخنة الخضار الإيطالية, Ciambotta]
about: يخنة الصيف في بازيليكاتا وكالابريا، تجمع ما نضج في البستان.
course: main
serves: 4
minutes: {prep: 20, cook: 45}
picture: stew red
steps:
- do: نشوّح البصل والفلفل الرومي والباذنجان في زيت الزيتون على نار متوسطة 10 دقائق.
  add: [onion 1 (شرائح), bell-pepper 2 (مقطع), eggplant 400 g (مكعبات), olive-oil 6 tbsp]
  timer: 10
  skill: [saute]
  cue: تتحمر الأطراف.
- do: نضيف البطاطس والكوسا والطماطم والماء والملح، ونغطي على نار هادئة 35 دقيقة.
  add: [potato 400 g (مكعبات), zucchini 2 (مكعبات), tomato 4 (مقطعة), water 100 ml, salt 1.5 tsp]
  timer: 35
  skill: [stew]
  cue: تطرى البطاطس ويقل السائل.
- do: ننثر الريحان ونقدمها دافئة.
  add: [basil 15 g]
