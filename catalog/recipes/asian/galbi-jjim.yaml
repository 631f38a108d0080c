title: غالبي جيم
aliases: [ضلوع كورية مطهوة, Galbi Jjim]
about: ضلوع بقر في صلصة حلوة، تتصدر مائدة عيد الحصاد الكوري.
course: main
serves: 4
minutes: {prep: 25, cook: 125}
equipment: [خلاط]
picture: stew dark
steps:
- do: نسلق الضلوع 5 دقائق ونغسلها.
  add: [beef-ribs 1.3 kg (قطع قصيرة)]
  timer: 5
  skill: [blanch]
  cue: تخرج الرغوة.
- do: نطحن الكمثرى والبصل والثوم مع صلصة الصويا والسكر البني.
  add: [pear 1, onion 1, garlic 6, soy-sauce 6 tbsp or coconut-aminos, brown-sugar 3 tbsp]
  skill: [blend]
- do: نطهو الضلوع مغطاة في الصلصة والماء على نار هادئة 90 دقيقة.
  add: [water 600 ml]
  timer: 90
  skill: [braise]
  cue: يبدأ اللحم ينكمش عن العظم.
- do: نضيف الجزر والفجل الأبيض ونكمل دون غطاء 30 دقيقة، ونختم بزيت السمسم.
  add: [carrot 2 (قطع كبيرة), daikon 250 g (قطع كبيرة), sesame-oil 2 tsp optional]
  timer: 30
  cue: يطرى اللحم تمامًا وتلمع الصلصة.
