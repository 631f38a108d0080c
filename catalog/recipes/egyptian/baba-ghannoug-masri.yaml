title: بابا غنوج مصري
aliases: [بابا غنوج بالطحينة والخل, Egyptian Baba Ghanoug]
about: في مصر يُخلط الباذنجان المشوي بالطحينة والخل والكمون، بلا رمان ولا زبادي.
course: salad
serves: 4
minutes: {prep: 15, cook: 18, wait: 10}
picture: dip cream
steps:
- do: نثقب الباذنجان ونشويه على اللهب 18 دقيقة مع التقليب.
  add: [eggplant 700 g]
  timer: 18
  skill: [char]
  cue: يتفحم قشره ويهبط.
- do: نقشّره ونتركه في مصفاة 10 دقائق.
  wait: 10
  skill: [drain]
- do: نهرسه مع الثوم والطحينة والخل وعصير الليمون والكمون والملح.
  add: [garlic 2 (مهروس), tahini 4 tbsp, vinegar 2 tsp, lemon-juice 1 tbsp, cumin 1 tsp, salt 0.75 tsp]
  skill: [mash]
- do: نزيّنه بالبقدونس والزيت.
  add: [parsley 1 tbsp, olive-oil 1 tbsp]
