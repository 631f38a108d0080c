title: باساتيلي بالمرق
aliases: [شوربة خيوط البارميزان, Passatelli in Brodo]
about: خيوط من رومانيا الإيطالية تُعجن من فتات الخبز والجبن دون دقيق.
course: soup
serves: 4
minutes: {prep: 15, cook: 10, wait: 60}
equipment: [هرّاسة بطاطس واسعة الثقوب]
picture: noodle-soup yellow
steps:
- do: نجمع البقسماط والبارميزان والبيض وبشر الليمون وجوزة الطيب في كرة متماسكة، ونبرّدها ساعة.
  add: [breadcrumb 130 g (ناعم), parmesan 130 g, egg 3, lemon-zest 1 tsp, nutmeg pinch]
  wait: 60
- do: نغلي المرق مع الملح، ونكبس العجين فوقه بالهرّاسة ونقطع الخيوط بطول 4 سم، ونطهوها على نار هادئة دقيقتين.
  add: [meat-stock 1.5 l or chicken-stock, salt 0.75 tsp]
  timer: 2
  skill: [simmer]
  cue: تطفو الخيوط.
