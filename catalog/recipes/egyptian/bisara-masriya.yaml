title: بصارة مصرية
aliases: [بصارة, بصارة خضرا, Egyptian Bissara]
about: فول مدشوش يُطبخ مع الخضرة ويُهرس، ويؤكل باردًا تحت البصل المحمّر.
course: side
serves: 6
minutes: {prep: 15, cook: 80, wait: 240}
equipment: [خلاط]
picture: dip green
steps:
- do: ننقع الفول المدشوش 4 ساعات ونشطفه.
  add: [split-fava-bean 300 g]
  wait: 240
  skill: [soak]
- do: نغليه في الماء مع البصل والثوم ونزيل الرغوة، ثم نتركه مغطى جزئيًا على نار هادئة 55 دقيقة، ونزيده ماءً ساخنًا إن جف.
  add: [water 1.2 l, onion 1, garlic 5]
  timer: 55
  skill: [simmer]
  cue: تُهرس الحبة بسهولة.
- do: نطحنه مع الكزبرة الخضراء والشبت والبقدونس والنعناع والكمون والملح، ونعيده إلى النار 10 دقائق مع التقليب.
  add: [cilantro 1, dill 0.5, parsley 0.5, dried-mint 1 tsp, cumin 2 tsp, salt 1.5 tsp]
  timer: 10
  skill: [blend]
  cue: يثخن ويترك أثر الملعقة.
- do: نحمّر البصل في الزيت 12 دقيقة، ونقلّب زيته في البصارة، ثم نصبها في أطباق وننثره عليها.
  add: [onion 2 (شرائح), vegetable-oil 5 tbsp]
  timer: 12
  skill: [brown]
  cue: يصير بنيًا مقرمشًا.
