title: أجار همبا
aliases: [أچار مانجو, اجار كويتي, Gulf Mango Achar]
about: مخلل مانجو أخضر بالحلبة والخل، يُؤكل مع المموش والمعدوس.
course: sauce
serves: 24
minutes: {prep: 20, cook: 5, wait: 4560}
equipment: [برطمان معقم]
picture: pickles orange
steps:
- do: نقطع المانجو الأخضر ونقلبه بالملح، ونتركه في مصفاة 4 ساعات.
  add: [green-mango 700 g, salt 2 tbsp]
  wait: 240
  skill: [drain]
- do: نغلي الخل مع الثوم والبهارات 5 دقائق.
  add: [vinegar 2 cup, garlic 8, fenugreek-seed 1 tbsp, coriander-seed 1 tbsp, turmeric 2 tsp, chili-powder 2 tsp]
  timer: 5
  skill: [boil]
  cue: تلين الحلبة قليلًا.
- do: نكبس المانجو في البرطمان ونغمره بالخل، ونتركه في الثلاجة 3 أيام.
  wait: 4320
  skill: [quick-pickle]
