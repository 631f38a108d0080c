title: رواني صنعاني
aliases: [رواني, رواني يمني, Sanaani Rawani]
about: كعكة بيض إسفنجية مشرّبة بالقطر، بقيت في صنعاء من أيام العثمانيين.
course: sweet
labels: [classic, ramadan]
serves: 8
minutes: {prep: 25, cook: 40, wait: 60}
equipment: [فرن, خفاقة]
picture: cake yellow diamond
steps:
- do: نغلي السكر والماء وعصير الليمون 10 دقائق ونبرّده.
  group: للقطر
  add: [sugar 300 g, water 1 cup, lemon-juice 1 tsp]
  timer: 10
  skill: [syrup]
  cue: يثخن قليلًا.
- do: نخفق البيض والسكر والهيل حتى يبيض الخليط ويصير ثلاثة أمثاله.
  group: للكعكة
  add: [egg 6, sugar 80 g, ground-cardamom 1 tsp]
  skill: [whisk]
- do: نقلب فيه الدقيق والسميد والبيكنج باودر برفق، ونصبه في صينية مدهونة بالزيت.
  add: [flour 120 g, fine-semolina 60 g, baking-powder 1 tsp, vegetable-oil 1 tbsp]
  skill: [fold]
- do: نخبزه في فرن مسخّن مسبقًا على 175 درجة 30 دقيقة.
  timer: 30
  skill: [bake]
  cue: يرتد سطحه عند لمسه.
- do: نقطعه معينات ونسقيه بالقطر ونتركه ساعة.
  wait: 60
