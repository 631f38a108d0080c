title: مخلل الزنجبيل للسوشي
aliases: [غاري, زنجبيل السوشي, Gari]
about: يؤكل بين قطع السوشي لتنقية الفم، والزنجبيل الغض يتورد فيه وحده.
course: sauce
serves: 10
minutes: {prep: 15, cook: 5, wait: 1440}
picture: pickles pink
steps:
- do: نقشر الزنجبيل ونقطعه رقائق شفافة، ونسلقه 3 دقائق ثم نعصره ونضعه في مرطبان نظيف.
  add: [ginger 200 g (غض)]
  timer: 3
  skill: [blanch]
  cue: تلين الرقائق.
- do: نغلي الخل والسكر والملح دقيقة ونصبها عليه.
  add: [rice-vinegar 200 ml, sugar 80 g, salt 1.5 tsp]
  timer: 1
  skill: [quick-pickle]
  cue: يذوب السكر.
- do: نتركه في الثلاجة 24 ساعة قبل الأكل.
  wait: 1440
