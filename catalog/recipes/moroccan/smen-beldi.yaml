title: السمن البلدي المغربي
aliases: [السمن الحار, أودي, Moroccan Smen]
about: زبدة مملحة بماء الزعتر تُعتَّق حتى تحتد رائحتها، وتكفي ملعقة منها قصعة كسكس.
course: sauce
serves: 30
minutes: {prep: 25, cook: 5, wait: 43200}
equipment: [برطمان معقم]
picture: sauce yellow
steps:
- do: نغلي الزعتر البري في الماء 5 دقائق، ثم نصفيه وندعه يبرد تمامًا.
  add: [dried-thyme 2 tbsp, water 250 ml]
  timer: 5
  skill: [infuse]
  cue: يغمق الماء.
- do: ندعك الزبدة بهذا المنقوع، ثم نعصرها حتى لا تبقى فيها قطرة ونعجنها بالملح.
  add: [butter 500 g (مبسترة لينة), salt 2 tbsp]
- do: نكبسها في البرطمان بلا فراغات، ونتركها في مكان بارد مظلم 30 يومًا.
  wait: 43200
  skill: [ferment]
- do: ننقلها إلى الثلاجة حين تحتد رائحتها، ونرميها إن ظهر عليها عفن.
