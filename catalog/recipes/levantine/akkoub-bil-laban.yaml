title: عكوب باللبن
aliases: [عكوب باللحمة, Akkoub]
about: نبتة ربيعية شوكية تشتهر بها نابلس، وطعمها قريب من الخرشوف.
course: main
serves: 5
minutes: {prep: 45, cook: 115}
picture: stew white
steps:
- do: نسلق اللحم في الماء مع البصل والبهار الحلو مغطى على نار هادئة 70 دقيقة.
  add: [lamb 600 g (مكعبات), water 1 l, onion 1, allspice 1 tsp]
  timer: 70
  skill: [simmer, skim]
  cue: يطرى اللحم.
- do: نلبس قفازين وننزع أشواك العكوب بالمقص ونغسله، ثم نقليه في زيت الزيتون 8 دقائق.
  add: [gundelia 800 g, olive-oil 5 tbsp]
  timer: 8
  skill: [pan-fry]
  cue: يتورد.
- do: نضيفه إلى اللحم ونطهو 15 دقيقة.
  timer: 15
  cue: تلين سيقانه.
- do: نخفق الزبادي بالنشا والملح، ونحرّكه على نار متوسطة 10 دقائق.
  add: [yogurt 1 kg, cornstarch 2 tbsp, salt 2 tsp]
  timer: 10
  skill: [cook-yogurt]
  cue: يغلي وهو أملس.
- do: نصبّه على العكوب ونطهو دون غطاء 10 دقائق.
  timer: 10
  skill: [simmer]
  cue: تتجانس الصلصة.
