title: لحم منغولي
aliases: [منغوليان بيف, بيف منجوليان, Mongolian Beef]
about: لا صلة له بمطبخ منغوليا، فقد اشتهر من مطاعم تايوان وأمريكا الصينية.
course: main
serves: 4
minutes: {prep: 15, cook: 11}
picture: saute dark
steps:
- do: نغلف شرائح اللحم بالنشا وننفض الزائد.
  add: [beef-steak 550 g (شرائح رقيقة), cornstarch 4 tbsp]
- do: نحمّرها في الزيت على نار قوية 3 دقائق لكل دفعة ونرفعها.
  add: [vegetable-oil 5 tbsp]
  timer: 3
  skill: [stir-fry]
  cue: تتقرمش أطرافها.
- do: نحرّك الثوم والزنجبيل في المقلاة، ونضيف صلصة الصويا والسكر البني والماء ونغليها 3 دقائق.
  add: [garlic 4 (مفروم), ginger 15 g (مبشور), soy-sauce 4 tbsp or coconut-aminos, brown-sugar 3 tbsp, water 100 ml]
  timer: 3
  cue: يذوب السكر وتقل الصلصة.
- do: نعيد اللحم مع البصل الأخضر ونقلّب دقيقة.
  add: [green-onion 6 (قطع طويلة)]
  timer: 1
  cue: يلمع اللحم.
