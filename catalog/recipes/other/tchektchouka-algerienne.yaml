title: شكشوكة البصل الجزائرية
aliases: [تشكتشوكة, شكشوكة بصل, Algerian Tchektchouka]
about: شكشوكة يغلب فيها البصل المذبّل على الطماطم، غداء صيفي في البيوت الجزائرية.
course: main
serves: 3
minutes: {prep: 15, cook: 35}
picture: eggs orange disc
steps:
- do: نذبّل البصل والفلفل في الزيت مغطّيين على نار هادئة 18 دقيقة.
  add: [onion 5 (شرائح), green-bell-pepper 1 (شرائح), olive-oil 4 tbsp]
  timer: 18
  skill: [saute]
  cue: يلين البصل تمامًا.
- do: نضيف الطماطم والثوم والبابريكا والملح ونطبخها 12 دقيقة.
  add: [tomato 2 (مقشرة ومفرومة), garlic 2, paprika 1 tsp, salt 1 tsp]
  timer: 12
  cue: يظهر الزيت.
- do: نكسر البيض فوقها ونغطيها 5 دقائق.
  add: [egg 4]
  timer: 5
  cue: يتماسك البيض.
