title: شوربة العدس الإيطالية
aliases: [عدس أومبريا بإكليل الجبل, Zuppa di Lenticchie]
about: يبقى عدسها صحيحًا غير مطحون، ويأكله الإيطاليون في رأس السنة تفاؤلًا.
course: soup
serves: 4
minutes: {prep: 15, cook: 50}
picture: soup brown
steps:
- do: نشوّح البصل والجزر والكرفس في زيت الزيتون على نار متوسطة 7 دقائق.
  add: [onion 1 (مفروم), carrot 1 (مفروم), celery 1 (مفروم), olive-oil 4 tbsp]
  timer: 7
  skill: [saute]
  cue: تلين الخضار.
- do: نضيف العدس والماء والغار وإكليل الجبل، ونغطي القدر ونطهو على نار هادئة 30 دقيقة.
  add: [brown-lentil 280 g (مغسول), water 1.4 l, bay-leaf 2, fresh-rosemary 1]
  timer: 30
  skill: [simmer]
  cue: تُهرس الحبة بسهولة.
- do: نضيف الطماطم المصفاة والملح والفلفل ونكمل 10 دقائق.
  add: [passata 150 g, salt 1.5 tsp, black-pepper 0.25 tsp]
  timer: 10
  cue: يثخن الحساء.
