title: سمبوسة هندية بالبطاطس
aliases: [ساموسا, سموسة بنجابية, Punjabi Samosa]
about: مخاريط بقشرة سميكة هشة، سرّها عجينة قاسية وقلي بطيء.
course: side
serves: 6
minutes: {prep: 60, cook: 60, wait: 30}
equipment: [نشابة]
picture: turnovers golden triangle
steps:
- do: نفرك الدقيق والنانخة والملح بالزيت حتى يتماسك في القبضة، ونعجنه بالماء عجينة قاسية نريحها 30 دقيقة.
  group: للعجين
  add: [flour 300 g, ajwain 1 tsp, salt 0.75 tsp, vegetable-oil 70 ml, water 110 ml]
  wait: 30
  skill: [rub-in, knead]
- do: نسلق البطاطس 25 دقيقة، ثم نقشرها ونفتتها باليد.
  group: للحشوة
  add: [potato 600 g]
  timer: 25
  skill: [boil]
  cue: تلين حتى قلبها.
- do: نشوّح الزنجبيل والفلفل الأخضر والبهارات والبازلاء في الزيت، ثم البطاطس والملح، ويستغرق ذلك كله 7 دقائق، ونبرّد الحشوة.
  add: [ginger 15 g (مفروم), green-chili 2, coriander-seed 2 tsp (مجروشة), cumin-seed 1 tsp, garam-masala 1 tsp, amchur 1.5 tsp, green-pea 100 g, vegetable-oil 2 tbsp, salt 1.25 tsp]
  timer: 7
  skill: [saute]
  cue: تجف الحشوة وتلين البازلاء.
- do: نقسم العجين كرات بحجم الليمونة، ونفرد كل كرة بيضاوية ونقطعها نصفين.
  skill: [roll-dough]
- do: نبلل الحافة المستقيمة ونلفها مخروطًا، ونحشوه ونغلق قاعدته بإحكام.
  skill: [stuff, seal-pastry]
- do: نقليها في زيت غزير على 150 درجة 14 دقيقة لكل دفعة، ونرفع النار في آخرها.
  add: [vegetable-oil (للقلي)]
  timer: 14
  skill: [deep-fry]
  cue: تصير القشرة ذهبية صلبة بلا فقاعات.
