title: بسيسة فلسطينية
aliases: [بسيسة بالدبس, Palestinian Bseeseh]
about: زاد الفلاحين، دقيق محمص يُبسّ بزيت الزيتون ودبس الخروب.
course: sweet
serves: 8
minutes: {prep: 20, cook: 12, wait: 30}
picture: sweet-bites brown ball
steps:
- do: نحمّص الدقيق على نار متوسطة 12 دقيقة مع التحريك، ونضيف السمسم واليانسون في آخرها.
  add: [whole-wheat-flour 250 g, sesame 60 g optional, anise 2 tsp]
  timer: 12
  skill: [toast]
  cue: يصير بنيًا فاتحًا وتفوح رائحته.
- do: نبسّه بزيت الزيتون، ثم نضيف دبس الخروب حتى يتماسك.
  add: [olive-oil 90 ml, carob-molasses 150 ml or grape-molasses]
  skill: [rub-in]
- do: نكوّره ونتركه 30 دقيقة.
  wait: 30
  skill: [shape-balls]
