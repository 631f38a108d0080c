title: كفتة داود باشا المصرية
aliases: [كرات لحمة بالصلصة, Egyptian Dawood Basha]
about: كرات صغيرة في صلصة الطماطم والبصل، تُطبخ في مصر بلا صنوبر ولا دبس رمان.
course: main
serves: 4
minutes: {prep: 20, cook: 38}
picture: meatballs red ball
steps:
- do: نخلط اللحم بالبصل والبقسماط والملح والبهارات، ونكوّره بحجم الجوزة.
  add: [minced-beef 500 g, onion 1 (مبشور ومعصور), breadcrumb 3 tbsp or rice-flour 2 tbsp, salt 1 tsp, mixed-spice 1.5 tsp]
  skill: [shape-balls]
- do: نحمّر الكفتة في الزيت 7 دقائق ونرفعها.
  add: [vegetable-oil 2 tbsp]
  timer: 7
  skill: [brown]
  cue: تتحمر من الخارج.
- do: نشوّح البصل والثوم في القدر نفسها 6 دقائق.
  add: [onion 1 (شرائح), garlic 3 (مهروس)]
  timer: 6
  cue: يذبل البصل.
- do: نضيف الطماطم والماء والملح والكفتة، ونتركها على نار هادئة 22 دقيقة.
  add: [passata 2 cup, water 1 cup, salt 0.5 tsp]
  timer: 22
  skill: [simmer]
  cue: تثخن الصلصة ولا أثر للون الوردي.
