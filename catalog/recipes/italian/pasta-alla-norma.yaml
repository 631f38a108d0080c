title: باستا نورما بالباذنجان
aliases: [مكرونة بالباذنجان الإيطالية, Pasta alla Norma]
about: طبق مدينة كاتانيا، سُمّي باسم أوبرا نورما لابنها بيلّيني.
course: main
serves: 4
minutes: {prep: 15, cook: 40, wait: 30}
picture: short-pasta red
steps:
- do: نملّح الباذنجان ونتركه في مصفاة 30 دقيقة ثم نجففه.
  add: [eggplant 600 g (مكعبات), salt 1 tsp]
  wait: 30
  skill: [drain]
- do: نحمّره في زيت الزيتون على دفعتين على نار متوسطة، 8 دقائق للدفعة، ونرفعه.
  add: [olive-oil 100 ml]
  timer: 8
  skill: [pan-fry]
  cue: يصير ذهبيًا طريًا.
- do: نقلّب الثوم في زيت الزيتون في المقلاة نفسها، ونضيف الطماطم والملح ونطهوها 15 دقيقة.
  add: [garlic 2 (مفروم), olive-oil 1 tbsp, canned-tomato 600 g (مهروسة), salt 0.5 tsp]
  timer: 15
  skill: [reduce]
  cue: تثخن الصلصة.
- do: نسلق المعكرونة في ماء مغلي مملح 11 دقيقة.
  add: [rigatoni 400 g or gluten-free-pasta, water, salt]
  timer: 11
  skill: [boil-pasta]
  cue: تلين وتبقى متماسكة.
- do: نقلّبها مع الصلصة والباذنجان والريحان، ونبشر فوقها الريكوتا.
  add: [basil 15 g, ricotta 80 g optional (مملحة جافة)]
