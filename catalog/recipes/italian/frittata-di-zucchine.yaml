title: فريتاتا بالكوسا
aliases: [عجة إيطالية, فريتاتا, Zucchini Frittata]
about: عجة سميكة تنضج ببطء ولا تُطوى، وتؤكل ساخنة أو باردة.
course: breakfast
serves: 4
minutes: {prep: 10, cook: 25}
picture: omelette yellow
steps:
- do: نشوّح البصل والكوسا في زيت الزيتون على نار متوسطة 10 دقائق.
  add: [onion 1 (شرائح), zucchini 350 g (دوائر رقيقة), olive-oil 3 tbsp]
  timer: 10
  skill: [saute]
  cue: تلين ويجف ماؤها.
- do: نخفق البيض مع البارميزان والنعناع والملح.
  add: [egg 6, parmesan 40 g optional, mint 1 tbsp (مفروم), salt 0.5 tsp]
  skill: [whisk]
- do: نصبه على الخضار ونغطي على نار هادئة 10 دقائق.
  timer: 10
  cue: يكاد الوجه يتماسك.
- do: نقلبها بطبق ونعيدها إلى المقلاة 3 دقائق.
  timer: 3
  skill: [pan-fry]
  cue: يتماسك الوسط تمامًا.
