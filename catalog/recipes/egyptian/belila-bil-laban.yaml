title: بليلة القمح بالحليب
aliases: [بليلة باللبن, بليلة مصرية, Egyptian Belila]
about: قمح مسلوق حتى يتفتح يؤكل بالحليب الساخن في صباحات الشتاء.
course: breakfast
labels: [kids]
serves: 5
minutes: {prep: 5, cook: 85, wait: 480}
picture: porridge white
steps:
- do: نغسل القمح وننقعه 8 ساعات ثم نصفيه.
  add: [wheat 1.25 cup (مقشور)]
  wait: 480
  skill: [soak]
- do: نسلقه في الماء مغطى على نار هادئة 75 دقيقة.
  add: [water 5 cup]
  timer: 75
  skill: [simmer]
  cue: تتفتح الحبات ويقل الماء.
- do: نضيف الحليب والسكر والفانيليا ونتركه يغلي بهدوء 10 دقائق.
  add: [milk 3 cup or oat-milk, sugar 5 tbsp, vanilla 0.5 tsp]
  timer: 10
  cue: يثخن الحليب قليلًا.
- do: نغرفه ساخنًا وننثر الزبيب وجوز الهند.
  add: [raisin 3 tbsp optional, desiccated-coconut 2 tbsp optional]
