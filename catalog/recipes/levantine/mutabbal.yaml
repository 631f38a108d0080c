title: متبل باذنجان
aliases: [متبل, متبل بالطحينة, Mutabbal, Moutabal]
about: باذنجان يُحرق قشره على اللهب فيكتسب طعم الدخان، ثم يُدق مع الطحينة.
course: side
labels: [classic]
serves: 4
minutes: {prep: 15, cook: 20, wait: 15}
picture: dip cream
steps:
- do: نثقب الباذنجان ونشويه على لهب الموقد 20 دقيقة مع التقليب.
  add: [eggplant 800 g]
  timer: 20
  skill: [char]
  cue: يتفحم القشر ويهبط اللب.
- do: نقشّره ونتركه في مصفاة 15 دقيقة ليسيل ماؤه.
  wait: 15
  skill: [drain]
- do: نهرسه بالشوكة، ونخلطه بالطحينة والزبادي والثوم وعصير الليمون والملح.
  add: [tahini 4 tbsp or sunflower-seed-butter, yogurt 3 tbsp optional, garlic 2 (مهروس), lemon-juice 3 tbsp, salt 0.75 tsp]
  skill: [mash]
- do: نفرده في صحن ونزيّنه بزيت الزيتون وحب الرمان.
  add: [olive-oil 2 tbsp, pomegranate 0.25 optional]
