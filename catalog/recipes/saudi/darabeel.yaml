title: درابيل
aliases: [درابيل كويتية, دربيل, Darabeel]
about: لفائف رقيقة هشة بالسكر والقرفة، تُغمس في شاي الحليب.
course: sweet
serves: 10
minutes: {prep: 60, cook: 30, wait: 60}
equipment: [صاج]
picture: rolls golden finger
steps:
- do: نعجن الدقيق والملح بالحليب والبيض والسمن عجينة لينة، ونقسمها كرات ونريحها ساعة.
  add: [flour 350 g, salt 0.25 tsp, milk 150 ml or water, egg 1, ghee 2 tbsp or vegetable-oil]
  wait: 60
  skill: [knead]
- do: نخلط السكر بالقرفة والهيل.
  add: [sugar 150 g, cinnamon 1 tbsp, ground-cardamom 2 tsp]
- do: نفرد كل كرة ثم نمطها حتى تشف.
  skill: [roll-dough, stretch-dough]
- do: نخبزها على صاج هادئ دقيقة، وندهنها بالسمن ونرش السكر ونلفها وهي ساخنة.
  add: [ghee 4 tbsp or vegetable-oil]
  timer: 1
  skill: [griddle]
  cue: تجف وتبقى لينة.
- do: نقطعها أصابع ونتركها تقسو على شبك.
