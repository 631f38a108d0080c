title: شاي البوبا
aliases: [بابل تي, شاي الفقاعات, بوبا, Bubble Tea]
about: شاي بالحليب من تايوان، في قاعه كرات مطاطية تُشرب بماصة عريضة.
course: drink
serves: 2
minutes: {prep: 5, cook: 25, wait: 20}
picture: cold-drink cream
steps:
- do: ننقع الشاي في الماء المغلي، ونرفع الأكياس حين يغمق، ونتركه يبرد 20 دقيقة.
  add: [tea 3, water 300 ml]
  wait: 20
  skill: [infuse]
  cue: يصير الشاي داكنًا قويًا.
- do: نسلق لؤلؤ البوبا في ماء وفير 20 دقيقة، أو كما على العبوة، ونصفيه.
  add: [boba 100 g]
  timer: 20
  skill: [boil]
  cue: يطرى حتى قلبه.
- do: نغليه مع السكر البني والماء 3 دقائق.
  add: [brown-sugar 3 tbsp, water 3 tbsp]
  timer: 3
  cue: يغلفه قطر لامع.
- do: نوزعه في الأكواب ونضيف الثلج والشاي والحليب. لا نقدمه لصغار الأطفال خشية الاختناق.
  add: [ice 8, milk 200 ml or rice-milk]
