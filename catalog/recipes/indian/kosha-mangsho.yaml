title: كوشا مانغشو
aliases: [لحم بنغالي محمر, Kosha Mangsho]
about: لحم ماعز بنغالي يُقلّب طويلًا في زيت الخردل حتى تدكن صلصته.
course: main
serves: 4
minutes: {prep: 20, cook: 125, wait: 240}
picture: curry dark
steps:
- do: نتبّل اللحم بالزبادي ومعجون الزنجبيل والثوم والكركم والملح، ونبرّده 4 ساعات.
  add: [goat 1 kg (بالعظم), yogurt 180 g or coconut-yogurt, ginger-garlic-paste 3 tbsp, turmeric 1 tsp, salt 2 tsp]
  wait: 240
  skill: [marinate]
- do: نسخّن زيت الخردل مع ورق الغار والهيل، ونحمّر البصل مع السكر 20 دقيقة على نار متوسطة.
  add: [mustard-oil 6 tbsp, bay-leaf 2, cardamom 4, onion 4 (شرائح), sugar 1 tsp]
  timer: 20
  skill: [caramelise-onions]
  cue: يصير بنيًا محمرًّا.
- do: نضيف اللحم والبهارات ونقلّب 40 دقيقة، ونكشط القاع برشة ماء كلما التصق.
  add: [kashmiri-chili 2 tsp, cumin 2 tsp, coriander 2 tsp]
  timer: 40
  skill: [bhuna]
  cue: يدكن اللون وينفصل الزيت.
- do: نصب الماء الساخن ونغطي على نار هادئة ساعة، ثم ننثر الغارام ماسالا.
  add: [water 1.5 cup, garam-masala 1 tsp]
  timer: 60
  skill: [braise]
  cue: يطرى اللحم وتلتصق به الصلصة.
