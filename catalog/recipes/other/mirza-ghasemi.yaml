title: ميرزا قاسمي
aliases: [ميرزا قاسمى, باذنجان إيراني بالبيض, Mirza Ghasemi]
about: باذنجان مدخن بالثوم والبيض من ساحل بحر قزوين.
course: side
serves: 4
minutes: {prep: 15, cook: 35}
picture: dip orange
steps:
- do: نشوي الباذنجان على اللهب 15 دقيقة، ثم نقشّره ونفرمه.
  add: [eggplant 3]
  timer: 15
  skill: [char]
  cue: يتفحم قشره ويلين.
- do: نقلّب الثوم والكركم في الزيت، ونضيف الطماطم والباذنجان والملح ونطبخها 15 دقيقة.
  add: [garlic 7, turmeric 0.5 tsp, vegetable-oil 4 tbsp, tomato 3 (مبشورة), salt 1 tsp]
  timer: 15
  cue: يجف الماء.
- do: نكسر البيض في وسط المقلاة ونحرّكه ثم نخلطه بالباقي، نحو 4 دقائق.
  add: [egg 3]
  timer: 4
  cue: يتماسك البيض.
