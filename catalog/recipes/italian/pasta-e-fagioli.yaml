title: شوربة الفاصوليا بالمعكرونة
aliases: [باستا فاجولي, Pasta e Fagioli]
about: حساء فلاحين يُهرس بعض حبه ليثخن بلا دقيق.
course: soup
serves: 4
minutes: {prep: 15, cook: 40}
picture: soup brown
steps:
- do: نشوّح البصل والجزر والكرفس وإكليل الجبل في زيت الزيتون على نار متوسطة 8 دقائق.
  add: [onion 1 (مفروم), carrot 1 (مفروم), celery 1 (مفروم), fresh-rosemary 1, olive-oil 4 tbsp]
  timer: 8
  skill: [saute]
  cue: تلين الخضار.
- do: نضيف الفاصوليا والطماطم المصفاة والماء والملح، ونغطي القدر ونطهو على نار هادئة 20 دقيقة ثم نهرس ثلث الحب.
  add: [cooked-pinto-bean 500 g, passata 200 g, water 1.2 l, salt 1.25 tsp]
  timer: 20
  skill: [simmer, mash]
  cue: يتعكر المرق ويثخن.
- do: نضيف المعكرونة ونطهو 10 دقائق مع التحريك، ونزيد ماء ساخنًا إن جف الحساء، ونرش الفلفل.
  add: [ditalini 180 g or gluten-free-pasta, black-pepper 0.5 tsp]
  timer: 10
  cue: تنضج المعكرونة.
