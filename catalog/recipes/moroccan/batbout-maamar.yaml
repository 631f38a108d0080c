title: البطبوط المعمّر بالدجاج
aliases: [ميني بطبوط معمر, Stuffed Batbout]
about: جيوب خبز صغيرة تُحشى بالدجاج والفلفل، من ثوابت مائدة الإفطار.
course: side
labels: [ramadan, kids]
serves: 6
minutes: {prep: 45, cook: 30, wait: 45}
picture: sandwich cream
steps:
- do: نعجن الدقيق والسميد والخميرة والملح والماء، ونفرده ونقطعه أقراصًا صغيرة نخمّرها 45 دقيقة.
  group: للخبز
  add: [flour 200 g, fine-semolina 150 g, yeast 1.5 tsp, salt 1 tsp, water 220 ml]
  wait: 45
  skill: [knead, roll-dough, proof]
- do: نخبزها في مقلاة جافة على نار متوسطة 4 دقائق لكل دفعة مع التقليب.
  timer: 4
  skill: [griddle]
  cue: تنتفخ.
- do: نشوّح الدجاج والبصل والفلفل الرومي في زيت الزيتون مع البهارات والملح 15 دقيقة.
  group: للحشوة
  add: [chicken-breast 400 g (مكعبات صغيرة), onion 1 (مفروم), bell-pepper 2 (مفروم), olive-oil 3 tbsp, paprika 1 tsp, ground-ginger 0.5 tsp, turmeric 0.5 tsp, salt 0.75 tsp]
  timer: 15
  skill: [saute]
  cue: لا أثر للون الوردي في الدجاج.
- do: نضيف الزيتون، ونشق الأقراص ونملؤها.
  add: [green-olive 60 g (حلقات)]
