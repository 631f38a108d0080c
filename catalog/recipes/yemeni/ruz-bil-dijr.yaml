title: رز بالدجر
aliases: [أرز بالدجر, رز ودجر, Yemeni Rice with Cowpeas]
about: الدجر لوبيا صغيرة تُزرع بين الذرة، وتُطبخ مع الأرز غداءً بلا لحم.
course: main
serves: 4
minutes: {prep: 10, cook: 70, wait: 360}
picture: rice-bowl brown
steps:
- do: ننقع اللوبيا 6 ساعات ثم نصفيها.
  add: [black-eyed-pea 200 g]
  wait: 360
  skill: [soak]
- do: نغليها في ماء وفير 40 دقيقة ونصفيها.
  add: [water]
  timer: 40
  skill: [boil]
  cue: تُهرس الحبة بسهولة.
- do: نشوّح البصل في الزيت مع الكمون والقرفة 10 دقائق.
  add: [onion 2 (شرائح), vegetable-oil 4 tbsp, cumin-seed 2 tsp, cinnamon-stick 1]
  timer: 10
  skill: [saute]
  cue: يصير بنيًا.
- do: نضيف اللوبيا والأرز المغسول والماء والملح، وحين يغلي نغطيه على نار هادئة 20 دقيقة.
  add: [basmati-rice 350 g, water 620 ml, salt 2 tsp]
  timer: 20
  skill: [absorb-rice]
  cue: يتفلفل الأرز.
