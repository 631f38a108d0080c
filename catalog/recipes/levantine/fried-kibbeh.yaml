title: كبة مقلية
aliases: [كبة أقراص, كبة دراويش, كبيبة شامي, Fried Kibbeh]
about: أقراص برغل ولحم تُجوَّف بالإصبع، وتقاس مهارة صانعها برقة قشرتها.
course: side
labels: [classic, ramadan, guests]
serves: 6
minutes: {prep: 70, cook: 30, wait: 50}
equipment: [محضّرة طعام]
picture: fritters brown oval
steps:
- do: نحمّر اللحم والبصل في الزيت مع البهارات والملح 12 دقيقة، ثم نضيف الجوز ونترك الحشوة تبرد.
  group: للحشوة
  add: [minced-lamb 300 g, onion 2 (مفروم), vegetable-oil 1 tbsp, seven-spice 1 tsp, salt 0.5 tsp, walnut 60 g optional (مجروش)]
  timer: 12
  skill: [brown]
  cue: لا أثر للون الوردي.
- do: نغسل البرغل ونتركه مع الماء 20 دقيقة.
  group: للعجينة
  add: [fine-bulgur 350 g, water 0.75 cup]
  wait: 20
  skill: [soak]
- do: نطحنه مع اللحم البقري النيء والبصل والبهارات والملح، ثم ندعكه بيد مبللة حتى يصير عجينة ملساء.
  add: [minced-beef 350 g (بلا دهن), onion 1, kibbeh-spice 2 tsp, salt 1.5 tsp]
  skill: [knead]
- do: نقسمها كرات ونجوّف كل كرة بالسبابة حتى يرق جدارها، ثم نحشوها ونغلقها بطرفين مدببين.
  skill: [shape-kibbeh]
- do: نبرّد الأقراص في الثلاجة 30 دقيقة.
  wait: 30
- do: نقليها على دفعات في زيت حرارته 175 درجة 6 دقائق.
  add: [vegetable-oil]
  timer: 6
  skill: [deep-fry]
  cue: تصير بنية ولا أثر للون الوردي في قشرتها.
