title: صلصة سالموريليو بالليمون
aliases: [تتبيلة السمك الصقلية, Salmoriglio]
about: يدهن بها أهل صقلية وكالابريا السمك المشوي بغصن أوريغانو.
course: sauce
serves: 6
minutes: {prep: 10}
picture: sauce yellow
steps:
- do: ندق الثوم مع الملح والأوريغانو.
  add: [garlic 2, salt 0.5 tsp, oregano 2 tsp]
  skill: [pound]
- do: نضيف عصير الليمون والماء الدافئ وزيت الزيتون، ونرجّها في برطمان مغلق.
  add: [lemon-juice 60 ml, water 2 tbsp, olive-oil 120 ml]
- do: نضيف البقدونس، ونرجّها ثانية قبل التقديم.
  add: [parsley 2 tbsp (مفروم)]
