title: اللوبية المغربية
aliases: [لوبيا بيضاء مغربية, Moroccan Loubia]
about: فاصوليا بيضاء في مرق أحمر بالكمون والزنجبيل، غداء المطاعم الشعبية في الشتاء.
course: main
labels: [classic]
serves: 5
minutes: {prep: 15, cook: 110, wait: 600}
picture: beans red
steps:
- do: ننقع الفاصوليا في ماء وفير 10 ساعات ثم نصفيها.
  add: [white-bean 500 g, water]
  wait: 600
  skill: [soak]
- do: نغليها في الماء غليًا قويًا 15 دقيقة ونزيل رغوتها.
  add: [water 1.7 l]
  timer: 15
  skill: [boil, skim]
  cue: تتوقف الرغوة.
- do: نضيف البصل والثوم وزيت الزيتون والبهارات، ونغطي على نار هادئة 60 دقيقة.
  add: [onion 1 (مفروم), garlic 5, olive-oil 5 tbsp, paprika 1 tbsp, cumin 2 tsp, ground-ginger 1 tsp]
  timer: 60
  skill: [simmer]
  cue: تلين الحبات.
- do: نضيف الطماطم ومعجون الطماطم والكزبرة الخضراء والملح، ونكمل 35 دقيقة.
  add: [tomato 3 (مبشورة), tomato-paste 1 tbsp, cilantro 0.5 (مفرومة), salt 2 tsp]
  timer: 35
  cue: تُهرس الحبة بسهولة ويثخن المرق.
