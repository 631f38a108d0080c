title: صلصة المارينارا
aliases: [صوص مارينارا, صلصة المكرونة الحمراء, Marinara Sauce]
about: صلصة نابولي السريعة بالثوم والأوريغانو، تُنسب إلى البحارة.
course: sauce
serves: 6
minutes: {prep: 5, cook: 25}
picture: sauce red
steps:
- do: نشوّح الثوم في زيت الزيتون على نار هادئة دقيقتين.
  add: [garlic 4 (شرائح), olive-oil 4 tbsp]
  timer: 2
  skill: [saute]
  cue: يصفرّ دون أن يسمرّ.
- do: نضيف الطماطم والأوريغانو والملح، ونطهو مكشوفة على نار متوسطة 20 دقيقة.
  add: [canned-tomato 800 g (مهروسة), oregano 1 tsp, salt 1 tsp]
  timer: 20
  skill: [reduce]
  cue: تترك الملعقة أثرًا في القاع.
- do: نطفئ النار ونضيف الريحان.
  add: [basil 10 g]
