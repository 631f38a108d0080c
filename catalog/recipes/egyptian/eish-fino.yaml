title: عيش فينو
aliases: [خبز فينو, صامولي, خبز صامولي, Eish Fino]
about: خبز طويل طري لساندويتشات المدرسة والكبدة.
course: bread
labels: [kids]
serves: 10
minutes: {prep: 35, cook: 14, wait: 105}
equipment: [فرن]
picture: buns golden finger
steps:
- do: نعجن الدقيق والخميرة والسكر والملح بالحليب والماء، ثم نضيف الزيت ونعجن حتى ينعم.
  add: [flour 500 g, yeast 2 tsp, sugar 2 tbsp, salt 1.25 tsp, milk 120 ml or water, water 190 ml, vegetable-oil 3 tbsp]
  skill: [knead]
- do: نخمّره مغطى ساعة.
  wait: 60
  skill: [proof]
- do: نقسمه ونبسط كل قطعة ونلفها إصبعًا طويلًا، ونتركها في الصينية 45 دقيقة.
  wait: 45
  skill: [shape-dough]
- do: نرشها برذاذ الماء ونخبزها في فرن مسخّن مسبقًا على 220 درجة 14 دقيقة، ثم نغطيها بفوطة.
  timer: 14
  skill: [bake]
  cue: تصير ذهبية فاتحة.
