title: طاجن لحم جملي
aliases: [لحمة جملي بالبصل, Egyptian Camel Tagen]
about: طاجن دراو وبرقاش حيث أسواق الجمال، يحتاج لحمه نارًا أطول من البقري.
course: main
serves: 5
minutes: {prep: 20, cook: 190}
equipment: [فرن, طاجن بغطاء]
picture: tagine brown
steps:
- do: نحمّر اللحم في الزيت على نار عالية 10 دقائق.
  add: [camel 1 kg (مكعبات), vegetable-oil 3 tbsp]
  timer: 10
  skill: [brown]
  cue: يجف ماؤه ويتحمر.
- do: نضيف البصل والثوم ونقلّب 10 دقائق.
  add: [onion 4 (شرائح), garlic 6]
  timer: 10
  cue: يذبل البصل.
- do: ننقله إلى الطاجن مع الطماطم والفلفل الحار والخل والماء والملح والبهارات.
  add: [tomato 2 (مفرومة), green-chili 2, vinegar 1 tbsp, water 2 cup, salt 2 tsp, cumin 1 tsp, coriander 2 tsp, black-pepper 1 tsp]
- do: نغطيه ونخبزه في فرن مسخّن مسبقًا على 170 درجة 170 دقيقة، ونزيده ماءً إن جف.
  timer: 170
  skill: [braise]
  cue: يتفتت اللحم بالشوكة.
