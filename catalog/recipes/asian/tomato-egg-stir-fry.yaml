title: بيض بالطماطم على الطريقة الصينية
aliases: [بيض وطماطم صيني, Chinese Tomato and Egg]
about: من أول ما يتعلمه الصغار في مطابخ الصين، ويُطهى بيضه وحده ثم يعود إلى الصلصة.
course: main
serves: 2
minutes: {prep: 5, cook: 7}
picture: eggs red threads
steps:
- do: نخفق البيض مع الملح.
  add: [egg 4, salt 0.5 tsp]
  skill: [whisk]
- do: نصبه في الزيت الساخن ونحرّكه دقيقة ثم نرفعه.
  add: [vegetable-oil 2 tbsp]
  timer: 1
  skill: [scramble]
  cue: ينتفخ قطعًا كبيرة.
- do: نطهو الطماطم مع السكر في المقلاة نفسها 4 دقائق.
  add: [tomato 3 (فصوص), sugar 1 tsp]
  timer: 4
  cue: تطلق عصارتها.
- do: نعيد البيض مع البصل الأخضر ونقلّب دقيقة.
  add: [green-onion 2]
  timer: 1
  cue: لا يبقى بيض سائل.
