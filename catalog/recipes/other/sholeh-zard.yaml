title: شله زرد
aliases: [زردة, زردة بالزعفران, Sholeh Zard]
about: أرز حلو بالزعفران بلا حليب، يُوزّع نذرًا في إيران ويعرفه العراقيون بالزردة.
course: sweet
serves: 8
minutes: {prep: 10, cook: 70, wait: 120}
picture: pudding yellow
steps:
- do: نغسل الأرز ونطبخه في الماء نصف مغطى على نار هادئة 45 دقيقة، ونحرّكه بين حين وآخر.
  add: [short-grain-rice 1 cup, water 7 cup]
  timer: 45
  skill: [simmer]
  cue: تتفتح الحبات تمامًا.
- do: نضيف السكر والزعفران وماء الورد والهيل والزبدة، ونحرّك 25 دقيقة.
  add: [sugar 300 g, saffron 0.5 tsp (مطحون ومنقوع), rose-water 4 tbsp, ground-cardamom 0.5 tsp, butter 30 g or vegetable-oil]
  timer: 25
  cue: يثخن ويصفرّ.
- do: نصبه في صحون ونبرّده ساعتين، ونزيّنه بالقرفة والفستق.
  add: [cinnamon 1 tsp, pistachio 30 g optional]
  wait: 120
