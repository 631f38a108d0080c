title: مخلوطة
aliases: [مخلوطة الحبوب, Makhlouta]
about: حساء جبلي لبناني يجمع ما في بيت المونة من حبوب.
course: soup
serves: 6
minutes: {prep: 15, cook: 115, wait: 720}
picture: soup brown
steps:
- do: ننقع الحمص والفاصوليا في ماء وافر 12 ساعة ونصفيهما.
  add: [chickpea 100 g, white-bean 120 g, water]
  wait: 720
  skill: [soak]
- do: نغليهما بقوة في ماء جديد 10 دقائق.
  add: [water 2.5 l]
  timer: 10
  skill: [boil, skim]
  cue: تطفو الرغوة فننزعها.
- do: نخفض النار ونطهو مغطى 60 دقيقة.
  timer: 60
  skill: [simmer]
  cue: تُهرس الحبة بسهولة.
- do: نقلي البصل في زيت الزيتون 12 دقيقة.
  add: [onion 2 (مفروم), olive-oil 6 tbsp]
  timer: 12
  skill: [pan-fry]
  cue: يصير ذهبيًا داكنًا.
- do: نضيفه إلى القدر مع العدس والبرغل والكمون والملح، ونطهو 30 دقيقة.
  add: [brown-lentil 120 g, bulgur 70 g, cumin 2 tsp, salt 2 tsp]
  timer: 30
  cue: ينضج العدس ويثخن الحساء.
