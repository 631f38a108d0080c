title: بشبرمق
aliases: [بيشبارماك, الأصابع الخمسة الكازاخي, Beshbarmak]
about: وليمة الكازاخ والقرغيز، واسمها الأصابع الخمسة لأنها تؤكل باليد.
course: main
serves: 6
minutes: {prep: 45, cook: 150, wait: 30}
picture: fatteh cream
steps:
- do: نغلي لحم الغنم في الماء ونزيل الرغوة، ثم نطهوه مع الملح والغار مغطى على نار هادئة 135 دقيقة، ونرفعه ونقطعه.
  add: [bone-in-lamb 1.5 kg, water 2.8 l, salt 3 tsp, bay-leaf 2]
  timer: 135
  skill: [simmer, skim]
  cue: ينفصل عن العظم.
- do: نعجن الدقيق والبيض والماء والملح عجينة قاسية ونريحها 30 دقيقة.
  add: [flour 420 g, egg 2 or water 80 ml, water 110 ml, salt 0.5 tsp]
  wait: 30
  skill: [knead]
- do: نفردها بسماكة مليمتر ونقطعها مربعات بحجم الكف.
  skill: [fresh-pasta]
- do: نغرف الدسم عن وجه المرق إلى قدر صغير، ونطهو فيه البصل والفلفل الأسود 5 دقائق.
  add: [onion 3 (حلقات), black-pepper 1 tsp]
  timer: 5
  cue: يشف البصل.
- do: نسلق المربعات في المرق 4 دقائق لكل دفعة، ونفرشها ونضع فوقها اللحم والبصل، ونقدم المرق في زبديات.
  timer: 4
  cue: تطفو طرية.
