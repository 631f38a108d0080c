title: شرمولة صفاقسية
aliases: [شرمولة العيد, شرمولة بالزبيب, Sfax Charmoula]
about: بصل وزبيب يُطبخان حتى يسودّا، ويأكلها أهل صفاقس صباح عيد الفطر مع السمك المملح.
course: sauce
serves: 8
minutes: {prep: 30, cook: 150}
equipment: [خلاط]
picture: sauce dark
steps:
- do: ننقع الزبيب في الماء الساخن ريثما نفرم البصل.
  add: [raisin 500 g, water 3 cup, red-onion 1 kg]
- do: نطبخ البصل في الزيت دون غطاء على نار هادئة 80 دقيقة مع التقليب.
  add: [olive-oil 180 ml]
  timer: 80
  skill: [caramelise-onions]
  cue: يذوب ويصير بنيًا.
- do: نطحن الزبيب بمائه ونصفيه فوق البصل، ونضيف القرفة والقرنفل والملح ونطبخها مكشوفة على أهدأ نار 70 دقيقة، ونحرّك القاع كثيرًا كي لا تحترق.
  add: [cinnamon 1 tsp, ground-clove 0.25 tsp, salt 0.5 tsp]
  timer: 70
  cue: تثخن كالمربى ويطفو زيتها.
