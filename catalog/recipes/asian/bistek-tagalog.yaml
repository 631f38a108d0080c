title: بيستيك فلبيني بالبصل
aliases: [ستيك فلبيني, Bistek Tagalog]
about: شرائح لحم بالصويا وليمون الكالامانسي تعلوها حلقات بصل.
course: main
serves: 4
minutes: {prep: 12, cook: 36, wait: 45}
picture: saute dark
steps:
- do: نتبل اللحم بصلصة الصويا وعصير الليمون الأخضر والثوم والفلفل الأسود في الثلاجة 45 دقيقة.
  add: [beef-steak 600 g (رقيق), soy-sauce 4 tbsp or coconut-aminos, lime-juice 4 tbsp, garlic 4, black-pepper 0.5 tsp]
  wait: 45
  skill: [marinate]
- do: نشوّح البصل في الزيت دقيقتين ونرفعه.
  add: [onion 2 (حلقات), vegetable-oil 3 tbsp]
  timer: 2
  cue: يشف قليلًا.
- do: نرفع الشرائح من التتبيلة ونحمّرها دقيقتين لكل وجه.
  timer: 2
  skill: [brown]
  cue: تتلون.
- do: نضيف التتبيلة والماء ونطهو مغطى على نار هادئة 28 دقيقة، ثم نعيد البصل.
  add: [water 250 ml]
  timer: 28
  skill: [simmer]
  cue: يطرى اللحم.
