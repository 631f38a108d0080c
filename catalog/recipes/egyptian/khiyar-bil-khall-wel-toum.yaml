title: خيار بالخل والثوم
aliases: [خيار مخلل سريع مصري, Egyptian Quick Cucumber Pickle]
about: مخلل اليوم نفسه، يُعد ظهرًا ليلحق بإفطار رمضان.
course: side
labels: [classic]
serves: 4
minutes: {prep: 10, wait: 180}
picture: pickles green finger
steps:
- do: نقطّع الخيار أصابع ونقلّبه بالملح والسكر.
  add: [cucumber 500 g, salt 2 tsp, sugar 0.5 tsp]
  skill: [chop]
- do: نضيف الثوم والشبت والكمون والخل والماء، ونرجّه في علبة مغلقة.
  add: [garlic 4 (مهروس), dill 2 tbsp, cumin 0.5 tsp, vinegar 5 tbsp, water 0.5 cup]
  skill: [quick-pickle]
- do: نبرّده 3 ساعات قبل التقديم.
  wait: 180
