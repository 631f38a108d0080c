title: سوتلاتش
aliases: [سوتلاج, أرز بالحليب تركي, Firin Sutlac]
about: أرز بحليب خفيف يُحرق وجهه في أوعية فخار، وتشتهر به قرية هامسي كوي.
course: sweet
serves: 6
minutes: {prep: 10, cook: 45, wait: 180}
equipment: [فرن, أوعية فخار]
picture: pudding golden
steps:
- do: نسلق الأرز في الماء مغطى على نار هادئة 15 دقيقة.
  add: [short-grain-rice 70 g, water 1.5 cup]
  timer: 15
  cue: يلين ويشرب الماء.
- do: نضيف الحليب والسكر، وعند الغليان نضيف النشا المذاب في الماء مع الفانيليا ونحرّك، نحو 15 دقيقة.
  add: [milk 1 l, sugar 160 g, cornstarch 3 tbsp, water 4 tbsp, vanilla 1 tsp]
  timer: 15
  skill: [thicken]
  cue: يغلّف الملعقة.
- do: نوزعه في الأوعية ونضعها في صينية فيها ماء بارد، ونحمّره تحت الشواية 12 دقيقة.
  timer: 12
  skill: [broil]
  cue: يتبقع وجهه بالبني الداكن.
- do: نبرّده 3 ساعات وننثر البندق.
  add: [hazelnut 30 g optional]
  wait: 180
