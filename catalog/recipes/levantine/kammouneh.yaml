title: كمونة البندورة
aliases: [كبة بندورة, كمونة جنوبية, Kammouneh]
about: برغل من جنوب لبنان يُفرك بالطماطم وتحويجة الكمون والورد والمردقوش.
course: salad
serves: 4
minutes: {prep: 20, wait: 15}
equipment: [محضّرة طعام]
picture: salad red
steps:
- do: نطحن البصل والنعناع والريحان مع الكمون والبردقوش والورد المجفف والملح.
  add: [onion 0.5, mint 0.25, basil 0.25, cumin-seed 2 tsp, marjoram 1 tsp, dried-rose 1 tsp, salt 1 tsp]
  skill: [blend]
- do: نفرك البرغل الجاف بهذا الخليط حتى يخضرّ.
  add: [fine-bulgur 170 g]
  skill: [rub-in]
- do: نضيف الطماطم مفرومة بعصيرها ونخلط باليد، ونتركه 15 دقيقة.
  add: [tomato 4]
  wait: 15
  skill: [chop]
- do: نفرده في صحن ونسقيه بزيت الزيتون.
  add: [olive-oil 5 tbsp]
