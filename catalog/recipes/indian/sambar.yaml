title: سامبار
aliases: [سمبار, مرق العدس والخضار الهندي, Sambar]
about: مرق عدس وخضار حامض، يرافق كل وجبة تقريبًا في جنوب الهند.
course: soup
serves: 5
minutes: {prep: 20, cook: 55, wait: 15}
picture: soup orange
steps:
- do: نسلق العدس المغسول في الماء مع الكركم بغطاء موارب على نار هادئة 45 دقيقة، ونزيد ماء ساخنًا إن جف، ثم نهرسه.
  add: [toor-dal 200 g, water 1 l, turmeric 0.5 tsp]
  timer: 45
  skill: [simmer, mash]
  cue: تُهرس الحبة بسهولة.
- do: في أثناء ذلك ننقع التمر الهندي في الماء الساخن 15 دقيقة ونصفيه في قدر.
  add: [tamarind 30 g, water 2.5 cup]
  wait: 15
- do: نسلق في النقيع الشالوت والمورينجا والجزر والطماطم مع بهارات السامبار والملح 18 دقيقة.
  add: [shallot 120 g, drumstick-pod 150 g or green-bean (مقطعة), carrot 1 (دوائر سميكة), tomato 2 (أرباع), sambar-powder 2 tbsp, salt 2 tsp]
  timer: 18
  skill: [boil]
  cue: تلين الخضار.
- do: نضيف العدس ونغلي برفق 6 دقائق.
  timer: 6
  cue: يتجانس المرق.
- do: نقلي بذور الخردل والفلفل المجفف وورق الكاري في الزيت دقيقة ونصبها فوقه.
  add: [mustard-seed 1 tsp, dried-chili 2, curry-leaf 12, vegetable-oil 2 tbsp]
  timer: 1
  skill: [tasha]
  cue: تفرقع البذور.
