title: كبة عيش كويتية
aliases: [كبة عيش, كبة رز كويتية, Kuwaiti Rice Kubba]
about: قشرة من الأرز الأصفر تُحشى باللحم واللومي، من نواشف رمضان في الكويت.
course: side
labels: [ramadan]
serves: 6
minutes: {prep: 60, cook: 55, wait: 45}
equipment: [مفرمة]
picture: fritters yellow oval
steps:
- do: نطهو الأرز والبطاطس مع الماء والكركم والملح مغطى على نار هادئة 25 دقيقة.
  group: للقشرة
  add: [short-grain-rice 350 g, potato 1 (مكعبات), water 750 ml, turmeric 1 tsp, salt 1.5 tsp]
  timer: 25
  skill: [absorb-rice]
  cue: يلين جدًا ويجف.
- do: نفرمه ونعجنه بالنشا، ونبرّده في الثلاجة 45 دقيقة.
  add: [cornstarch 2 tbsp]
  wait: 45
- do: نقلّب اللحم والبصل والبهارات واللومي والملح في مقلاة على نار متوسطة 12 دقيقة ونضيف الزبيب.
  group: للحشوة
  add: [minced-lamb 300 g, onion 2 (مفروم), gulf-spice 2 tsp, ground-dried-lime 1 tsp, salt 0.75 tsp, raisin 40 g]
  timer: 12
  skill: [brown]
  cue: لا أثر للون الوردي.
- do: نجوّف قطعًا من العجينة بيد مبللة حتى ترق، ونحشوها ونغلقها بيضاوية.
  skill: [shape-kibbeh]
- do: نقليها في زيت على 185 درجة 5 دقائق لكل دفعة.
  add: [vegetable-oil]
  timer: 5
  skill: [deep-fry]
  cue: تقرمش وتصير ذهبية.
