title: بوليتو ميستو
aliases: [اللحم المسلوق الإيطالي, Bollito Misto]
about: وليمة شتاء في بيمونتي، تدخل لحومها الماء وهو يغلي ليبقى الطعم فيها.
course: main
serves: 8
minutes: {prep: 20, cook: 195}
picture: roast brown
steps:
- do: نغلي الماء مع البصل والجزر والكرفس والملح، ثم نضيف صدر البقر واللسان ونزيل الرغوة. نطهو على نار هادئة ساعتين والقدر نصف مغطى، ونزيد ماء ساخنًا إن انكشف اللحم.
  add: [water 4 l, onion 2, carrot 3, celery 3, salt 1.5 tbsp, beef-brisket 1 kg, tongue 800 g]
  timer: 120
  skill: [skim, simmer]
  cue: يبدأ اللحم يطرى.
- do: نضيف الدجاج ونكمل 60 دقيقة.
  add: [chicken-thigh 800 g]
  timer: 60
  cue: يطرى اللسان ويكاد الدجاج ينفصل عن العظم.
- do: نخلط البقدونس والقبار والثوم والخل وزيت الزيتون.
  add: [parsley 60 g (مفروم ناعمًا), caper 1 tbsp, garlic 1 (مهروس), grape-vinegar 2 tbsp, olive-oil 100 ml]
- do: نقشر اللسان ساخنًا، ونقطع اللحوم شرائح ونبللها بمرقها ونقدمها مع الصلصة.
