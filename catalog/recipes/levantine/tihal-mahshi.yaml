title: طحال محشي
aliases: [طحالات بالكزبرة, Stuffed Spleen]
about: طحال غنم يُفتح جيبًا ويُحشى بالكزبرة والثوم، من أكلات لحّامي الشام.
course: side
serves: 4
minutes: {prep: 25, cook: 65}
equipment: [فرن]
picture: roast dark
steps:
- do: نفتح في كل طحال جيبًا بسكين رفيعة دون أن نخرقه.
  add: [spleen 600 g (غنم)]
- do: نخلط الكزبرة والثوم والفلفل الحار والبهارات والملح، ونحشو الجيوب ونغلقها بأعواد الأسنان.
  add: [cilantro 2 (مفرومة), garlic 10 (مفروم), green-chili 1, seven-spice 1 tsp, salt 1 tsp, toothpick]
  skill: [stuff]
- do: نضعها في صينية مع زيت الزيتون والخل والماء، ونغطيها بورق الألمنيوم ونخبزها في فرن مسخَّن إلى 180 درجة 50 دقيقة.
  add: [olive-oil 3 tbsp, grape-vinegar 3 tbsp, water 1 cup, foil]
  timer: 50
  skill: [bake]
  cue: تخرج منها عصارة صافية.
- do: نكشفها ونتابع 15 دقيقة، ثم ننزع الأعواد ونقطّعها شرائح.
  timer: 15
  cue: يتحمر سطحها.
