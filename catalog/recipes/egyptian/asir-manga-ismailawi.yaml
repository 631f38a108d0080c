title: عصير مانجو إسماعيلاوي
aliases: [عصير مانجا بالقطع, Ismailia Mango Juice]
about: عصير ثقيل بقطع الثمرة، تصلح له مانجو الزبدية من حدائق الإسماعيلية.
course: drink
labels: [classic, kids]
serves: 4
minutes: {prep: 15, wait: 60}
equipment: [خلاط]
picture: cold-drink orange
steps:
- do: نقشّر المانجو ونقطّعها، ونترك ربعها مكعبات صغيرة.
  add: [mango 1.2 kg (ناضجة)]
  skill: [chop]
- do: نخلط الباقي مع الماء البارد والسكر حتى ينعم.
  add: [water 1.5 cup, sugar 3 tbsp]
  skill: [blend]
- do: نضيف المكعبات ونبرّده ساعة.
  wait: 60
