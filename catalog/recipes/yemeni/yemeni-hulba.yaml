title: حلبة يمنية مخفوقة
aliases: [حلبة, حلبة السلتة, Hulba]
about: رغوة تتوّج السلتة والفحسة، ويُذهب النقع والخفق مرارتها.
course: sauce
labels: [classic]
serves: 6
minutes: {prep: 15, wait: 240}
picture: dip cream
steps:
- do: ننثر الحلبة على الماء دون تحريك وننقعها 4 ساعات.
  add: [fenugreek 3 tbsp, water 2 cup]
  wait: 240
  skill: [soak]
- do: نسكب الماء برفق، ونخفق الراسب حتى يصير رغوة بيضاء ثابتة.
  skill: [whisk]
- do: نسحق الكراث والكزبرة الخضراء والثوم والفلفل الحار مع الملح، ونقلبها في الرغوة.
  add: [baladi-leek 40 g, cilantro 0.25, garlic 1, green-chili 1, salt 0.5 tsp]
  skill: [pound]
