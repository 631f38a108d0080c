title: سباغيتي نيرانو بالكوسا المقلية
aliases: [باستا نيرانو, Spaghetti alla Nerano]
about: وُلدت في قرية نيرانو قرب سورينتو، وصلصتها كوسا مقلية وجبن بروفولون.
course: main
serves: 4
minutes: {prep: 15, cook: 30}
equipment: [خلاط]
picture: long-pasta green
steps:
- do: نقلي الكوسا على دفعات في زيت غزير حرارته 175 درجة، 4 دقائق للدفعة، ونصفيها وننثر عليها الريحان.
  add: [zucchini 700 g (دوائر رقيقة), vegetable-oil, basil 15 g]
  timer: 4
  skill: [deep-fry]
  cue: تتبقع بلون ذهبي.
- do: نسلق السباغيتي في ماء مغلي مملح 8 دقائق، ونطحن ثلث الكوسا مع مغرفة من ماء السلق.
  add: [spaghetti 350 g or gluten-free-pasta, water, salt]
  timer: 8
  skill: [boil-pasta, blend]
  cue: تلين وفي قلبها قساوة.
- do: نعطّر زيت الزيتون بالثوم ثم نرفعه، ونقلّب فيه السباغيتي والكوسا كلها دقيقتين.
  add: [olive-oil 2 tbsp, garlic 1]
  timer: 2
  cue: تغلف الصلصة الخيوط.
- do: نبعد المقلاة عن النار ونضيف البروفولون تدريجيًا مع قليل من ماء السلق، ونقلّب حتى يذوب.
  add: [provolone 150 g (مبشور)]
  skill: [emulsify]
