title: لحم بيتزايولا
aliases: [شرائح لحم بالطماطم والأوريغانو, Carne alla Pizzaiola]
about: شرائح تُطهى في نابولي بما يوضع على البيتزا من طماطم وثوم وأوريغانو.
course: main
serves: 4
minutes: {prep: 10, cook: 45}
picture: stew red
steps:
- do: نحمّر اللحم في زيت الزيتون على نار عالية دقيقة لكل وجه.
  add: [beef-steak 600 g (شرائح رقيقة), olive-oil 3 tbsp]
  timer: 1
  skill: [brown]
  cue: يتغير لونه.
- do: نضيف الثوم والطماطم والأوريغانو والملح، ونغطي على نار هادئة 35 دقيقة.
  add: [garlic 3 (شرائح), canned-tomato 500 g (مهروسة), oregano 2 tsp, salt 1 tsp]
  timer: 35
  skill: [simmer]
  cue: يطرى اللحم.
- do: نكشف المقلاة 5 دقائق، ثم نرش البقدونس.
  add: [parsley 2 tbsp (مفروم)]
  timer: 5
  skill: [reduce]
  cue: تثخن الصلصة.
