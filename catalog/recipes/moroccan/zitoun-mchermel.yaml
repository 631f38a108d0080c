title: الزيتون المشرمل
aliases: [زيتون متبل مغربي, Moroccan Marinated Olives]
about: يُعرض أهرامًا في أسواق مكناس ومراكش، ويوضع على المائدة قبل كل طبق.
course: side
serves: 8
minutes: {prep: 10, wait: 120}
picture: pickles green
steps:
- do: نشطف الزيتون ونصفيه جيدًا.
  add: [green-olive 400 g]
  skill: [drain]
- do: نخلطه بالثوم والبقدونس والليمون المخلل والهريسة والكمون وزيت الزيتون وعصير الليمون.
  add: [garlic 2 (مهروس), parsley 0.25 (مفروم), preserved-lemon 0.5 (مفروم), harissa 2 tsp, cumin 1 tsp, olive-oil 3 tbsp, lemon-juice 2 tbsp]
- do: نتركه في الثلاجة ساعتين قبل التقديم، ونحفظ ما بقي فيها.
  wait: 120
  skill: [marinate]
