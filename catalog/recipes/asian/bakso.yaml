title: شوربة الباكسو
aliases: [باكسو, بقسو, كرات اللحم الإندونيسية, Bakso]
about: كرات لحم مطاطية تُطحن مع الثلج، وتطوف بها العربات في أحياء إندونيسيا.
course: soup
serves: 5
minutes: {prep: 30, cook: 20}
equipment: [محضرة طعام]
picture: noodle-soup golden ball
steps:
- do: نطحن اللحم باردًا مع الثلج والثوم والملح والفلفل الأبيض حتى ينعم، ثم نضيف نشا التابيوكا.
  add: [minced-beef 500 g (قليل الدهن), ice 90 g, garlic 3, salt 1.5 tsp, white-pepper 0.5 tsp, tapioca-starch 70 g]
  skill: [blend]
- do: نعصر العجينة من القبضة كرات، ونسقطها في ماء ساخن لا يغلي ونطهوها 10 دقائق.
  timer: 10
  skill: [shape-balls, poach]
  cue: تطفو ويبلغ قلبها 74 درجة.
- do: نحمّر الثوم في الزيت دقيقتين.
  add: [garlic 4, vegetable-oil 1 tbsp]
  timer: 2
  cue: يصير ذهبيًا.
- do: نضيف مرق اللحم والملح، وحين يغلي نضيف الكرات وشعيرية الأرز والبوك تشوي 4 دقائق، ونختم بالكرفس.
  add: [meat-stock 1.5 l, salt 1 tsp, rice-vermicelli 150 g, bok-choy 2 (أوراق مفصولة), celery 1 (ورقه)]
  timer: 4
  cue: تلين الشعيرية.
