title: الدنجال المقلي المشرمل
aliases: [باذنجان مقلي مغربي, Moroccan Fried Eggplant with Chermoula]
about: شرائح باذنجان مقلية تُسقى بالثوم والخل، وترافق السمك عند باعة المقليات.
course: side
serves: 4
minutes: {prep: 15, cook: 18, wait: 30}
picture: vegetables brown
steps:
- do: نرش الباذنجان بالملح ونتركه 30 دقيقة ثم نجففه.
  add: [eggplant 700 g (حلقات), salt 1 tsp]
  wait: 30
- do: نقليه في الزيت على دفعات 3 دقائق لكل وجه، ثم نصفيه.
  add: [vegetable-oil 150 ml]
  timer: 3
  skill: [pan-fry]
  cue: يذهّب ويطرى وسطه.
- do: نخلط الثوم والكزبرة الخضراء والبهارات والخل والماء، ونوزعها على الشرائح الدافئة.
  add: [garlic 2 (مهروس), cilantro 0.5 (مفرومة), paprika 1 tsp, cumin 1 tsp, vinegar 2 tbsp, water 2 tbsp]
  skill: [dress]
