title: عصير الأفوكا المغربي
aliases: [عصير لافوكا باللوز, Moroccan Avocado Smoothie]
about: أشهر ما تخلطه المحلبات، كثيف يُثقَّل بالتمر واللوز.
course: drink
labels: [classic, ramadan]
serves: 3
minutes: {prep: 8}
equipment: [خلاط]
picture: cold-drink green
steps:
- do: نطحن التمر واللوز مع قليل من الحليب حتى ينعما.
  add: [date 4 (منزوع النوى), almond 30 g optional (مقشر), milk 600 ml or oat-milk (بارد)]
  skill: [blend]
- do: نضيف لب الأفوكادو والسكر وباقي الحليب، ونخلط ونقدمه فورًا.
  add: [avocado 1 (كبيرة ناضجة), sugar 1 tbsp]
