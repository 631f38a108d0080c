title: كشك ألمظ
aliases: [كشك بالفراخ, كشك مصري بالزبادي, Kishk Almaz]
about: كشك المدن الناعم، يُعقد من الزبادي والدقيق في مرق الدجاج ويُزيَّن بالبصل المحمّر.
course: main
serves: 5
minutes: {prep: 15, cook: 55, wait: 30}
picture: porridge white
steps:
- do: نخفق الزبادي والدقيق والحليب، ونتركها 30 دقيقة.
  add: [yogurt 340 g, flour 70 g or rice-flour, milk 1 cup]
  wait: 30
  skill: [whisk]
- do: نسلق الدجاج في الماء مع الملح والمستكة 25 دقيقة، ثم نرفعه وننسّله.
  add: [chicken-breast 400 g, water 4 cup, salt 1.5 tsp, mastic 2]
  timer: 25
  cue: لا أثر للون الوردي في وسطه.
- do: نحمّر البصل في الزيت 14 دقيقة ونصفيه.
  add: [onion 2 (شرائح رفيعة), vegetable-oil 5 tbsp]
  timer: 14
  cue: يصير بنيًا.
- do: نصب خليط الزبادي على المرق مع الخفق المتواصل، ونطبخه على نار هادئة 12 دقيقة.
  timer: 12
  skill: [cook-yogurt]
  cue: يغلي ويثخن.
- do: نقلّب فيه الدجاج ونصف البصل، ونغرفه وننثر الباقي.
