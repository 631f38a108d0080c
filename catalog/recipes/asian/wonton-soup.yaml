title: شوربة الوونتون
aliases: [شوربة ونتون, وان تان, Wonton Soup]
about: صرر رقيقة محشوة تُسلق وحدها كي يبقى مرقها صافيًا.
course: soup
serves: 4
minutes: {prep: 45, cook: 100}
picture: noodle-soup golden dome
steps:
- do: نغسل عظام الدجاج بماء مغلي، ثم نطهوها في الماء مع الزنجبيل والملح بغطاء موارب على نار هادئة 90 دقيقة، ونزيل الرغوة ونصفي المرق.
  group: للمرق
  add: [chicken-bones 800 g, water 2 l, ginger 20 g, salt 1 tsp]
  timer: 90
  skill: [clear-stock]
  cue: المرق صاف وما بقي من لحم ينفصل عن العظم.
- do: نخلط الدجاج المفروم والروبيان وصلصة الصويا وزيت السمسم والفلفل الأبيض حتى يلزج الخليط.
  group: للوونتون
  add: [minced-chicken 200 g, shrimp 150 g or minced-chicken (مفروم), soy-sauce 1 tbsp or coconut-aminos, sesame-oil 1 tsp optional, white-pepper 0.25 tsp]
- do: نضع قليلًا من الحشوة وسط رقائق الوونتون، ونبلل الحواف ونطويها مثلثًا ثم نلصق طرفيه.
  add: [wonton-wrapper 28]
  skill: [pleat-dumplings]
- do: نسلقها في قدر ماء آخر 5 دقائق.
  timer: 5
  skill: [boil]
  cue: تطفو والحشو ناضج من الداخل.
- do: نغرفها في المرق الساخن مع البصل الأخضر.
  add: [green-onion 2]
