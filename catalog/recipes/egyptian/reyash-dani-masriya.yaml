title: ريش ضاني على طريقة الحاتي
aliases: [ريش مشوية مصرية, Egyptian Grilled Lamb Chops]
about: تتبيلة الحاتي قليلة المكونات، عمادها ماء البصل والطماطم والفلفل الأسود.
course: main
labels: [eid, guests]
serves: 4
minutes: {prep: 15, cook: 10, wait: 240}
equipment: [شواية]
picture: grill brown
steps:
- do: نبشر البصل والطماطم ونصفي ماءهما، ونخلطه بالخل والزيت والملح والبهارات.
  add: [onion 3, tomato 1, vinegar 1 tbsp, vegetable-oil 2 tbsp, salt 1.5 tsp, black-pepper 1.5 tsp, ground-cardamom 0.25 tsp]
  skill: [grate]
- do: نغمر فيه الريش في الثلاجة 4 ساعات.
  add: [lamb-chop 1.2 kg]
  wait: 240
  skill: [marinate]
- do: نشويها على جمر قوي 5 دقائق لكل وجه.
  timer: 5
  skill: [grill]
  cue: يتحمر الدهن وينكمش اللحم عن العظم.
- do: نقدّمها على البقدونس.
  add: [parsley 1]
