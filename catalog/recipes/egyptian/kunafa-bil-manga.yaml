title: كنافة بالمانجو
aliases: [كنافة بالمانجا والكريمة, Mango Kunafa]
about: ظهرت عند حلوانيي القاهرة حين وافق رمضان موسم المانجو، وتؤكل باردة.
course: sweet
labels: [ramadan, guests]
serves: 8
minutes: {prep: 25, cook: 14, wait: 90}
equipment: [خفاقة]
picture: pudding orange threads
steps:
- do: نفتت الكنافة ونقلّبها في السمن على نار متوسطة 14 دقيقة.
  add: [kunafa 300 g, ghee 90 g or vegan-butter]
  timer: 14
  skill: [toast]
  cue: تصير ذهبية مقرمشة.
- do: نقلّب فيها القطر ونفردها 30 دقيقة حتى تبرد تمامًا.
  add: [sugar-syrup 6 tbsp]
  wait: 30
- do: نخفق الكريمة الباردة حتى تتماسك، ثم نضيف الحليب المكثف والقشطة.
  add: [whipping-cream 350 ml, condensed-milk 4 tbsp, qishta 150 g]
  skill: [whip-cream]
- do: نرصّ الكنافة والكريمة والمانجو طبقات، ونبرّدها ساعة.
  add: [mango 3 (مكعبات)]
  wait: 60
  skill: [layer]
