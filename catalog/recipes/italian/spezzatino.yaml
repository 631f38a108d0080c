title: سبيتساتينو اللحم بالبطاطس
aliases: [يخنة اللحم الإيطالية, Spezzatino]
about: يخنة الشتاء في البيوت الإيطالية، تثخّنها أطراف البطاطس الذائبة.
course: main
serves: 4
minutes: {prep: 20, cook: 120}
picture: stew brown
steps:
- do: نحمّر اللحم في زيت الزيتون على نار عالية 8 دقائق.
  add: [stewing-beef 700 g, olive-oil 3 tbsp]
  timer: 8
  skill: [brown]
  cue: يتحمر من كل جانب.
- do: نضيف البصل والجزر والكرفس ونقلّب 5 دقائق.
  add: [onion 1 (مفروم), carrot 2 (مقطع), celery 1 (مفروم)]
  timer: 5
  skill: [saute]
  cue: يلين البصل.
- do: نضيف معجون الطماطم والماء وإكليل الجبل والملح، ونغطي على نار هادئة 75 دقيقة.
  add: [tomato-paste 2 tbsp, water 700 ml, fresh-rosemary 1, salt 1.75 tsp]
  timer: 75
  skill: [stew]
  cue: يبدأ اللحم يطرى.
- do: نضيف البطاطس والبازلاء ونطهو مغطى 30 دقيقة.
  add: [potato 600 g (مكعبات كبيرة), green-pea 150 g]
  timer: 30
  cue: تنضج البطاطس ويثخن المرق.
