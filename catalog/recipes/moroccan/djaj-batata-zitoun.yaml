title: طاجين الدجاج بالبطاطس والزيتون
aliases: [طاجين دجاج بالبطاطا, Moroccan Chicken and Potato Tagine]
about: غداء البيوت المغربية في أيام الأسبوع، تتشرب بطاطسه مرق الدجاج الأصفر.
course: main
serves: 4
minutes: {prep: 20, cook: 75}
equipment: [طاجين]
picture: tagine yellow
steps:
- do: نخلط الثوم والبقدونس والبهارات والملح وزيت الزيتون، وندهن بها الدجاج والبطاطس كلًا في وعاء.
  add: [garlic 3 (مهروس), parsley 0.5 (مفروم), ground-ginger 1.5 tsp, turmeric 1 tsp, black-pepper 0.5 tsp, salt 1.25 tsp, olive-oil 5 tbsp, chicken-drumstick 8, potato 700 g (أرباع طولية)]
- do: نفرش البصل في الطاجين ونضع الدجاج فوقه، ونغطيه على نار متوسطة إلى هادئة 15 دقيقة.
  add: [onion 2 (شرائح)]
  timer: 15
  cue: يطلق البصل ماءه.
- do: نرصّ البطاطس والطماطم فوق الدجاج، ونصب الماء دافئًا، ونغطي الطاجين ونطهو على نار هادئة 50 دقيقة.
  add: [tomato 1 (حلقات), water 200 ml]
  timer: 50
  skill: [simmer]
  cue: تلين البطاطس وينفصل الدجاج عن العظم.
- do: نضيف الزيتون، ونترك الطاجين مكشوفًا على النار 10 دقائق.
  add: [green-olive 100 g]
  timer: 10
  cue: يثخن المرق.
