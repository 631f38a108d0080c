title: سلطة الفول المصرية
aliases: [فول بالخضرة بارد, Egyptian Fava Salad]
about: فول مدمس بحباته يؤكل باردًا مع الخضار في سحور الصيف.
course: salad
serves: 4
minutes: {prep: 12}
picture: beans brown
steps:
- do: نشطف الفول برفق ونصفيه.
  add: [cooked-fava-bean 480 g]
  skill: [drain]
- do: نفرم الطماطم والخيار والبصل الأخضر والبقدونس ونضيفها إليه.
  add: [tomato 2, cucumber 1, green-onion 3, parsley 0.5]
  skill: [chop]
- do: نتبّله بزيت الزيتون وعصير الليمون والكمون والملح.
  add: [olive-oil 3 tbsp, lemon-juice 3 tbsp, cumin 1 tsp, salt 0.5 tsp]
  skill: [dress]
