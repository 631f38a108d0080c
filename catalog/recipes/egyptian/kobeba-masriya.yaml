title: كبيبة مصرية
aliases: [كبيبة مقلية, Egyptian Kobeba]
about: أخت الكبة الشامية على موائد رمضان في مصر، أصغر حجمًا وتُتبّل بالكمون والنعناع.
course: side
serves: 6
minutes: {prep: 70, cook: 30, wait: 50}
equipment: [محضرة طعام]
picture: fritters brown oval
steps:
- do: نغسل البرغل ونتركه مبللًا 20 دقيقة ثم نعصره.
  group: للعجينة
  add: [fine-bulgur 300 g]
  wait: 20
- do: نفرمه مع اللحم والبصل والملح والكمون والنعناع والماء المثلج حتى يصير عجينة، ونبرّدها 30 دقيقة.
  add: [minced-beef 350 g (بلا دهن), onion 1, salt 1.5 tsp, cumin 2 tsp, dried-mint 1 tsp, water 3 tbsp]
  wait: 30
  skill: [blend]
- do: نعصّج اللحم مع البصل في الزيت والملح والبهارات 12 دقيقة، ونتركه يبرد.
  group: للحشو والقلي
  add: [minced-beef 300 g, onion 1 (مفروم), vegetable-oil 1 tbsp, salt 0.5 tsp, mixed-spice 1 tsp]
  timer: 12
  skill: [brown]
  cue: يجف ولا أثر للون الوردي.
- do: نكوّر العجينة ونجوّف كل كرة بإصبع مبلل حتى يرق جدارها، ونحشوها ونغلقها بطرفين مدببين.
  skill: [shape-kibbeh]
- do: نقليها في زيت غزير على 175 درجة 5 دقائق لكل دفعة.
  add: [vegetable-oil]
  timer: 5
  skill: [deep-fry]
  cue: تصير بنية وجدارها ناضج من الداخل.
