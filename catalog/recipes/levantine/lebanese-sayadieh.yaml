title: صيادية لبنانية
aliases: [صيادية السمك بالبصل, صيادية طرابلسية, Lebanese Sayadieh]
about: أرز الصيادين في صيدا وطرابلس، يأخذ لونه البني من البصل المحمر ومرق عظام السمك.
course: main
labels: [guests]
serves: 5
minutes: {prep: 25, cook: 85}
equipment: [فرن]
picture: rice-platter brown
steps:
- do: نقلي البصل في الزيت على نار متوسطة 25 دقيقة، ونرفع ثلثه للزينة.
  add: [onion 4 (أجنحة), vegetable-oil 120 ml]
  timer: 25
  skill: [caramelise-onions]
  cue: يصير بنيًا داكنًا دون أن يحترق.
- do: نضيف عظام السمك والماء والبهارات والملح، ونطهو 25 دقيقة ثم نصفي ونعصر البصل.
  add: [fish-bones 500 g, water 1.25 l, cumin 2 tsp, cinnamon 0.5 tsp, salt 1.75 tsp]
  timer: 25
  skill: [simmer]
  cue: يصير السائل بنيًا.
- do: نطهو الأرز المغسول في مثل حجمه ونصف من السائل، مغطى على نار هادئة 20 دقيقة.
  add: [rice 450 g]
  timer: 20
  skill: [absorb-rice]
  cue: تنضج الحبة.
- do: ندهن السمك بزيت الزيتون والكمون والملح، ونخبزه في فرن مسخَّن إلى 200 درجة 12 دقيقة.
  add: [white-fish-fillet 800 g, olive-oil 2 tbsp, cumin 1 tsp, salt 0.75 tsp]
  timer: 12
  skill: [bake]
  cue: يتفتت بالشوكة.
- do: نضعه فوق الأرز مع البصل والصنوبر، ونحمّض ما بقي من السائل بعصير الليمون ونقدّمه معه.
  add: [pine-nut 30 g optional (محمص), lemon-juice 3 tbsp]
