title: عش البلبل
aliases: [عش البلبل بالفستق, Ush el Bulbul]
about: أعشاش صغيرة من خيوط الكنافة، في كل عش حبات فستق.
course: sweet
serves: 10
minutes: {prep: 45, cook: 25, wait: 60}
equipment: [فرن]
picture: layered-pastry golden threads
steps:
- do: نأخذ خصلة رفيعة من الكنافة ونلفها حول إصبعين حلقة، ونسدّ قاعها بطرفها.
  add: [kunafa 350 g]
  skill: [shape-dough]
- do: نرصّ الأعشاش متلاصقة في صينية ونسكب عليها السمن.
  add: [ghee 180 g or vegan-butter (سائل)]
- do: نخبزها في فرن مسخَّن إلى 180 درجة 25 دقيقة.
  timer: 25
  skill: [bake]
  cue: تصير ذهبية.
- do: نصفي السمن ونملؤها بالفستق ونسقيها بالقطر، ونتركها ساعة.
  add: [pistachio 180 g or cashew or pumpkin-seed (محمص), sugar-syrup 1.25 cup]
  wait: 60
