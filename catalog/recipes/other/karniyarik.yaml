title: كارني ياريك
aliases: [قارني يارق, باذنجان تركي باللحم, Karniyarik]
about: باذنجان مشقوق يُملأ باللحم، ومعنى اسمه البطن المشقوق.
course: main
serves: 4
minutes: {prep: 25, cook: 60}
equipment: [فرن]
picture: stuffed purple boat
steps:
- do: نقشّر الباذنجان خطوطًا ونحمّره كاملًا في الزيت 15 دقيقة.
  add: [baby-eggplant 8, vegetable-oil 0.5 cup]
  timer: 15
  skill: [pan-fry]
  cue: يلين من كل جانب.
- do: نقلّب اللحم والبصل والثوم، ونضيف الطماطم والملح والفلفل الأسود ونطبخه 15 دقيقة.
  add: [minced-beef 300 g, onion 1 (مفروم), garlic 3, tomato 2 (مفرومة), salt 1.25 tsp, black-pepper 0.5 tsp]
  timer: 15
  cue: لا أثر للون الوردي.
- do: نشق الباذنجان في صينية ونملؤه، ونضع على كل حبة شريحة فلفل.
  add: [green-bell-pepper 1]
  skill: [stuff]
- do: نصب حوله معجون الطماطم المذاب في الماء، ونخبزه في فرن مسخّن على 190 درجة 28 دقيقة.
  add: [tomato-paste 1 tbsp, water 1.25 cup]
  timer: 28
  cue: تثخن الصلصة.
