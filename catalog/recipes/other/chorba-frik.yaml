title: شربة فريك جزائرية
aliases: [جاري فريك, شوربة فريك جزائرية, Chorba Frik]
about: حساء رمضان في الجزائر، ويسميه أهل الشرق الجاري.
course: soup
labels: [ramadan]
serves: 6
minutes: {prep: 15, cook: 85}
picture: soup red
steps:
- do: نقلّب اللحم والبصل والكرفس في الزيت مع البابريكا والقرفة والفلفل الأسود 10 دقائق.
  add: [lamb 400 g (قطع صغيرة), onion 1 (مبشور), celery 1 (مفروم), vegetable-oil 3 tbsp, paprika 2 tsp, cinnamon 0.5 tsp, black-pepper 0.5 tsp]
  timer: 10
  cue: يذوب البصل.
- do: نضيف الطماطم ومعجون الطماطم والماء والملح، ونغطيها على نار هادئة 45 دقيقة.
  add: [tomato 3 (مبشورة), tomato-paste 1 tbsp, water 2 l, salt 2 tsp]
  timer: 45
  skill: [simmer]
  cue: يقارب اللحم النضج.
- do: نضيف الفريكة المغسولة والحمص ونطبخها 30 دقيقة مع التحريك.
  add: [freekeh 120 g (مجروشة ناعمًا), cooked-chickpea 150 g]
  timer: 30
  cue: تتفتح الحبات ويثخن الحساء.
- do: ننثر الكزبرة الخضراء والنعناع ونقدّمها بالليمون.
  add: [cilantro 0.5, dried-mint 2 tsp, lemon 1]
