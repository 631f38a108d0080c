title: جل جيرا
aliases: [شراب الكمون والنعناع, Jaljeera]
about: معناه ماء الكمون، شراب حامض لاذع يُقدّم قبل الطعام في شمال الهند.
course: drink
serves: 4
minutes: {prep: 10, cook: 2, wait: 60}
equipment: [خلاط]
picture: cold-drink green
steps:
- do: نحمّص الكمون دقيقتين.
  add: [cumin-seed 1 tbsp]
  timer: 2
  skill: [toast]
  cue: يغمق لونه.
- do: نطحنه مع النعناع والكزبرة الخضراء والزنجبيل والتمر الهندي والسكر والملح الأسود وبعض الماء.
  add: [mint 25 g, cilantro 15 g, ginger 10 g, tamarind 20 g (بلا بذور), sugar 1 tbsp, black-salt 1 tsp, water 1 l]
  skill: [blend]
- do: نضيف باقي الماء وعصير الليمون، ونبرّده ساعة ثم نصفيه.
  add: [lemon-juice 2 tbsp]
  wait: 60
