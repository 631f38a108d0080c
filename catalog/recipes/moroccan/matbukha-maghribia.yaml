title: المطبوخة المغربية
aliases: [سلطة مطبوخة, Moroccan Matbucha]
about: صلصة طماطم وفلفل حارة من مطبخ يهود المغرب، تُطهى ببطء حتى تتركز.
course: sauce
serves: 8
minutes: {prep: 20, cook: 95}
picture: sauce red
steps:
- do: نشوّح الفلفل الرومي والفلفل الحار والثوم في الزيت 10 دقائق.
  add: [red-bell-pepper 3 (مفروم), green-chili 2, garlic 8 (شرائح), vegetable-oil 5 tbsp]
  timer: 10
  skill: [saute]
  cue: تذبل القطع.
- do: نضيف الطماطم والملح، ونطهو دون غطاء على نار هادئة 70 دقيقة مع التحريك أحيانًا.
  add: [tomato 1.5 kg (مقشرة ومفرومة), salt 1.25 tsp]
  timer: 70
  skill: [reduce]
  cue: يجف ماؤها.
- do: نضيف البابريكا والسكر ونحرّك 15 دقيقة، ونقدمها باردة.
  add: [paprika 1.5 tbsp, sugar 1 tsp]
  timer: 15
  cue: تغمق ويطفو زيتها.
