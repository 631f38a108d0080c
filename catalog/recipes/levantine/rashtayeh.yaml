title: رقاق وعدس
aliases: [رشتاية, رشتة بالعدس, Rqaq w Adas, Rashtayeh]
about: أكلة فلاحية فلسطينية، شرائط عجين تُقطع بالسكين وتُطبخ مع العدس.
course: main
serves: 5
minutes: {prep: 40, cook: 55, wait: 30}
equipment: [شوبك]
picture: noodle-soup brown
steps:
- do: نعجن الدقيق والملح بالماء عجينة قاسية، ونريحها 30 دقيقة.
  group: للعجين
  add: [flour 250 g, salt 0.5 tsp, water 125 ml]
  wait: 30
  skill: [knead]
- do: نسلق العدس في الماء 25 دقيقة.
  group: للعدس
  add: [brown-lentil 280 g, water 2 l]
  timer: 25
  skill: [boil]
  cue: يطرى الحب.
- do: نرقّ العجينة ونرشّها بالدقيق، ثم نطويها ونقطعها شرائط رفيعة وننفضها.
  add: [flour 3 tbsp]
  skill: [roll-dough, fresh-pasta]
- do: نقلي البصل في زيت الزيتون 15 دقيقة، ونضيف إليه الثوم في آخرها.
  add: [onion 2 (مفروم), olive-oil 6 tbsp, garlic 4 (مهروس)]
  timer: 15
  skill: [pan-fry]
  cue: يصير ذهبيًا داكنًا.
- do: نضيف الشرائط والبصل والكمون والملح إلى العدس، ونطهو 10 دقائق ثم نضيف عصير الليمون.
  add: [cumin 2 tsp, salt 2 tsp, lemon-juice 3 tbsp]
  timer: 10
  skill: [simmer]
  cue: تنضج الشرائط ويثخن المرق.
