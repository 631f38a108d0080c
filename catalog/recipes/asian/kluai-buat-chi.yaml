title: موز تايلندي بحليب جوز الهند
aliases: [كلواي بوات تشي, Bananas in Coconut Milk]
about: معنى اسمه الموز الراهب، لبياضه كثياب الراهبات البوذيات.
course: sweet
serves: 4
minutes: {prep: 5, cook: 9}
picture: pudding white
steps:
- do: نسخّن حليب جوز الهند والماء والسكر والملح مع ورق الباندان 4 دقائق.
  add: [coconut-milk 400 ml, water 120 ml, sugar 50 g, salt 0.25 tsp, pandan-leaf 1 optional]
  timer: 4
  cue: يبدأ يغلي برفق.
- do: نقطع الموز أرباعًا ونطهوه فيه 5 دقائق.
  add: [banana 4 (متماسك)]
  timer: 5
  skill: [simmer]
  cue: يطرى ويحفظ شكله.
- do: نقدمه دافئًا في زبديات.
