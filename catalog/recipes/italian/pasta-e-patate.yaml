title: باستا بالبطاطس النابولية
aliases: [مكرونة بالبطاطس والجبن, Pasta e Patate]
about: من طعام فقراء نابولي، تُطهى فيه المعكرونة مع البطاطس في قدر واحد.
course: main
serves: 4
minutes: {prep: 15, cook: 40}
picture: short-pasta orange
steps:
- do: نشوّح البصل والجزر والكرفس في زيت الزيتون على نار متوسطة 6 دقائق.
  add: [onion 1 (مفروم), carrot 1 (مفروم), celery 1 (مفروم), olive-oil 4 tbsp]
  timer: 6
  skill: [saute]
  cue: تلين الخضار.
- do: نضيف البطاطس ومعجون الطماطم والماء والملح، ونطهو مغطى 20 دقيقة ثم نهرس بعضها.
  add: [potato 600 g (مكعبات صغيرة), tomato-paste 1 tbsp, water 1.1 l, salt 1.5 tsp]
  timer: 20
  skill: [simmer]
  cue: تطرى البطاطس.
- do: نضيف المعكرونة ونطهوها 12 دقيقة مع التحريك، ونزيد ماء ساخنًا إن جفت.
  add: [ditalini 280 g or gluten-free-pasta]
  timer: 12
  cue: تنضج ويصير القوام كثيفًا.
- do: نطفئ النار ونقلّب البروفولون والفلفل حتى يمط الجبن.
  add: [provolone 150 g optional (مكعبات), black-pepper 0.5 tsp]
