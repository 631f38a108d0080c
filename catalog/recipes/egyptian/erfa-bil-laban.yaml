title: قرفة باللبن
aliases: [قرفة بالحليب المصرية, Egyptian Cinnamon Milk]
about: مشروب المقهى في الليالي الباردة، تُغلى قرفته في الماء قبل الحليب.
course: drink
serves: 2
minutes: {prep: 2, cook: 11}
picture: hot-drink brown
steps:
- do: نغلي القرفة والزنجبيل في الماء 7 دقائق.
  add: [cinnamon-stick 2, ground-ginger pinch optional, water 1 cup]
  timer: 7
  skill: [simmer]
  cue: يصير الماء بنيًا محمرًا.
- do: نضيف الحليب والسكر ونسخّنه 4 دقائق.
  add: [milk 1.5 cup or oat-milk or rice-milk, sugar 4 tsp]
  timer: 4
  cue: يرتفع وجهه.
- do: نصفيه في الأكواب وننثر الفول السوداني.
  add: [peanut 1 tbsp optional (مجروش)]
