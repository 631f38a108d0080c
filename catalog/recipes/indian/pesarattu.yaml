title: بيساراتو
aliases: [دوسا الماش, Pesarattu]
about: دوسا خضراء من أندرا براديش، تُصنع من الماش بقشره دون تخمير.
course: breakfast
serves: 4
minutes: {prep: 15, cook: 32, wait: 360}
equipment: [خلاط, صاج]
picture: pancakes green
steps:
- do: ننقع الماش والأرز 6 ساعات ثم نصفيهما.
  add: [mung-bean 250 g, rice 2 tbsp]
  wait: 360
  skill: [soak]
- do: نطحنهما مع الزنجبيل والفلفل الأخضر والكمون والملح والماء خليطًا يسهل فرده.
  add: [ginger 20 g, green-chili 2, cumin-seed 1 tsp, salt 1 tsp, water 240 ml]
  skill: [blend]
- do: نفرد مغرفة رقيقة على صاج متوسط السخونة، وننثر البصل ونقطّر الزيت، ونطهوها 4 دقائق ونقلبها في آخرها.
  add: [onion 1 (مفروم ناعمًا), vegetable-oil 3 tbsp]
  timer: 4
  skill: [thin-batter]
  cue: تقرمش الحواف والقرص جاف ناضج من الداخل.
