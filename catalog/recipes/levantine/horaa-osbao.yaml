title: حراق إصبعه
aliases: [حراق اصبعو, حراء اصبعو, Horaa Osbao]
about: أكلة صبحيات دمشق، عدس وقطع عجين بالتمر الهندي تُزيَّن بالبصل والكزبرة والرمان.
course: main
serves: 6
minutes: {prep: 50, cook: 65, wait: 30}
equipment: [شوبك]
picture: beans brown
steps:
- do: نعجن الدقيق بالماء والملح، وننقع التمر الهندي في ماء ساخن، ونتركهما 30 دقيقة.
  add: [flour 200 g, water 105 ml (للعجين), salt 0.5 tsp, tamarind 70 g]
  wait: 30
  skill: [knead, soak]
- do: نسلق العدس في الماء 25 دقيقة.
  add: [brown-lentil 300 g, water 1.75 l]
  timer: 25
  skill: [boil]
  cue: يطرى الحب.
- do: نرقّ العجينة ونقطعها مربعات صغيرة بحجم الظفر.
  skill: [roll-dough, fresh-pasta]
- do: نقلي البصل في الزيت 15 دقيقة ونرفعه، ثم نحمّر في زيته ثلث المربعات.
  add: [onion 3 (أجنحة), vegetable-oil 1 cup]
  timer: 15
  skill: [pan-fry]
  cue: يتقرمش البصل والعجين.
- do: نضيف إلى العدس بقية المربعات والمنقوع المصفى ودبس الرمان والملح ونصف البصل، ونطهو 12 دقيقة.
  add: [pomegranate-molasses 3 tbsp, salt 2 tsp]
  timer: 12
  skill: [simmer]
  cue: ينضج العجين ويثخن القوام.
- do: نقلّب الثوم والكزبرة في زيت الزيتون دقيقتين، ونخلط نصفهما بالعدس.
  add: [garlic 8 (مهروس), cilantro 1 (مفرومة), olive-oil 4 tbsp]
  timer: 2
  skill: [tasha]
  cue: تفوح الرائحة.
- do: نسكبه ونزيّنه ببقية البصل والكزبرة والعجين المقلي وحب الرمان.
  add: [pomegranate 0.5 optional]
