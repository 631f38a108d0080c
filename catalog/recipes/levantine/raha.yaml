title: راحة درعاوية
aliases: [راحة, راحة الحلقوم بالمستكة, Raha]
about: راحة درعا الطرية، وتؤكل في الشام مكبوسة بين بسكويتتين.
course: sweet
serves: 12
minutes: {prep: 25, cook: 75, wait: 720}
equipment: [ميزان حرارة]
picture: sweet-bites golden square
steps:
- do: نغلي السكر والماء وملح الليمون نحو 15 دقيقة.
  add: [sugar 600 g, water 300 ml, citric-acid 0.25 tsp]
  timer: 15
  skill: [sugar-stages]
  cue: يبلغ القطر 115 درجة.
- do: نذيب النشا في الماء البارد في قدر آخر، ونحرّكه على النار 5 دقائق.
  add: [cornstarch 110 g, water 500 ml]
  timer: 5
  skill: [thicken]
  cue: يصير معجونًا كثيفًا.
- do: نضيف القطر بالتدريج مع الخفق، ونطهو دون غطاء على نار هادئة جدًا 55 دقيقة مع التحريك.
  timer: 55
  skill: [simmer]
  cue: يصير شفافًا ذهبيًا يبتعد عن القدر.
- do: نضيف المستكة مدقوقة وماء الورد، ونسكبه في قالب مدهون بالزيت ونتركه 12 ساعة.
  add: [mastic 0.25 tsp, rose-water 1 tbsp, vegetable-oil 1 tsp]
  wait: 720
  skill: [set]
- do: نقطّعه مكعبات ونقلّبها في النشا والسكر البودرة.
  add: [cornstarch 40 g, powdered-sugar 60 g]
