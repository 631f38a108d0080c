title: مقلوبة الباذنجان
aliases: [مقلوبة, مقلوبة باللحم, Maqluba, Makloubeh]
about: طبخة الجمعة في فلسطين، تُرص طبقات في القدر ثم تُقلب أمام الجالسين.
course: main
labels: [classic, guests]
serves: 6
minutes: {prep: 30, cook: 140, wait: 10}
picture: rice-platter brown dome
steps:
- do: نغلي اللحم في الماء وننزع الرغوة، ثم نضيف البصل والهيل والملح ونطهوه مغطى على نار هادئة 80 دقيقة.
  add: [bone-in-lamb 1.2 kg, water 2 l, onion 1, cardamom 5, salt 1.5 tsp]
  timer: 80
  skill: [simmer, skim]
  cue: يطرى اللحم.
- do: نقطّع الباذنجان شرائح سميكة ونجففه، ونقليه على دفعات في زيت حرارته 180 درجة 5 دقائق.
  add: [eggplant 1 kg, vegetable-oil]
  timer: 5
  skill: [deep-fry]
  cue: يحمرّ من الوجهين.
- do: نغسل الأرز جيدًا ونخلطه بالبهارات والملح.
  add: [short-grain-rice 600 g, seven-spice 1 tbsp, turmeric 0.5 tsp, salt 1 tsp]
- do: نرصّ شرائح الطماطم في قاع قدر، ثم اللحم والباذنجان والأرز، ونصبّ من ماء السلق المصفى ما يغمر الأرز بالكاد.
  add: [tomato 2]
  skill: [layer]
- do: نتركها تغلي، ثم نغطيها ونطهوها على نار هادئة 30 دقيقة.
  timer: 30
  skill: [absorb-rice]
  cue: يجف السائل وينضج أرز السطح.
- do: نريحها 10 دقائق، ثم نقلبها في صينية ونزيّنها باللوز.
  add: [almond 50 g optional (محمص)]
  wait: 10
  skill: [flip-pot]
