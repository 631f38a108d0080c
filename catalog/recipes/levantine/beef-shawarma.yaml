title: شاورما لحم بالطرطور
aliases: [شاورما لحمة, كص, Beef Shawarma]
about: شرائح لحم منقوعة بالخل والهيل، تُلف مع الطرطور والبصل بالسماق.
course: main
labels: [classic]
serves: 4
minutes: {prep: 20, cook: 15, wait: 480}
picture: wrap brown
steps:
- do: نتبّل اللحم بالخل والزيت والثوم والبهارات والملح، ونتركه في الثلاجة 8 ساعات.
  add: [beef-steak 700 g (شرائح رفيعة), grape-vinegar 4 tbsp, vegetable-oil 3 tbsp, garlic 3 (مهروس), shawarma-spice 1.5 tbsp, ground-cardamom 0.5 tsp, salt 1.25 tsp]
  wait: 480
  skill: [marinate]
- do: نحمّره على دفعتين في مقلاة شديدة السخونة، كل دفعة 7 دقائق.
  timer: 7
  skill: [brown]
  cue: يجف ماؤه وتتحمر أطرافه.
- do: نخفق الطحينة بعصير الليمون والماء.
  add: [tahini 5 tbsp or sunflower-seed-butter or yogurt 250 g, lemon-juice 3 tbsp, water 3 tbsp]
  skill: [whisk]
- do: نلف اللحم في الخبز مع الصلصة والطماطم والبصل والبقدونس والسماق.
  add: [pita 4, tomato 2 (شرائح), onion 1 (شرائح), parsley 0.5, sumac 2 tsp]
