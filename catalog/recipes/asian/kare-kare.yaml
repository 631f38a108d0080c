title: كاري كاري الفلبيني
aliases: [عكاوي بالفول السوداني, Kare-Kare]
about: يخنة أعياد لا كاري فيها رغم اسمها، صلصتها من الفول السوداني والأرز المحمص.
course: main
serves: 5
minutes: {prep: 25, cook: 175}
picture: stew orange
steps:
- do: نطهو العكاوي مع البصل والثوم والملح في الماء مغطاة على نار هادئة 150 دقيقة، ونزيل الرغوة.
  add: [oxtail 1.3 kg (مقطع عند المفاصل), onion 1 (مفروم), garlic 5, salt 2 tsp, water 1.6 l]
  timer: 150
  skill: [simmer, skim]
  cue: يطرى اللحم حول العظم.
- do: نحمّص دقيق الأرز 4 دقائق، ونمزجه بزبدة الفول السوداني والبابريكا وبعض المرق.
  add: [rice-flour 3 tbsp, peanut-butter 170 g, paprika 2 tsp]
  timer: 4
  skill: [toast]
  cue: يصفرّ الدقيق.
- do: نصبه في القدر مع الباذنجان واللوبيا الطويلة ونطهو 15 دقيقة مع التحريك، ونضيف البوك تشوي في آخرها.
  add: [asian-eggplant 250 g (شرائح سميكة), long-bean 150 g (قطع بطول الإصبع), bok-choy 2 (مشقوق طولًا)]
  timer: 15
  skill: [thicken]
  cue: تثخن الصلصة وتلين الخضار.
