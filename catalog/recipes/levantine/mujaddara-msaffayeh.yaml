title: مجدرة مصفاية
aliases: [مجدرة ناعمة, Mujaddara Msaffayeh]
about: مجدرة لبنانية مهروسة، تُسكب في الصحون ساخنة وتؤكل بعد أن تتماسك.
course: main
serves: 4
minutes: {prep: 15, cook: 70, wait: 30}
equipment: [خلاط]
picture: porridge brown
steps:
- do: نسلق العدس في الماء 35 دقيقة، ثم نطحنه بمائه.
  add: [brown-lentil 300 g, water 1.5 l]
  timer: 35
  skill: [boil, blend]
  cue: يتهرّى الحب.
- do: نقلي البصل في زيت الزيتون 12 دقيقة.
  add: [onion 2 (مفروم), olive-oil 6 tbsp]
  timer: 12
  skill: [pan-fry]
  cue: يصير ذهبيًا.
- do: نضيفه بزيته إلى العدس مع الأرز والملح والكمون، ونطهو على نار هادئة 22 دقيقة مع التحريك.
  add: [short-grain-rice 70 g, salt 1.5 tsp, cumin 0.5 tsp]
  timer: 22
  skill: [simmer]
  cue: ينضج الأرز ويثخن القوام.
- do: نسكبها في صحون ونتركها 30 دقيقة.
  wait: 30
  skill: [set]
