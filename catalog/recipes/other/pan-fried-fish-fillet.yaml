title: سمك فيليه مقلي
aliases: [سمك فيليه, سمك مقلي, فيليه سمك بالمقلاة, Pan-Fried Fish Fillet]
about: شرائح بلا شوك بالكمون والثوم، تُغلَّف بالدقيق وتُقلى في زيت قليل.
course: main
labels: [classic]
serves: 4
minutes: {prep: 10, cook: 16, wait: 15}
picture: fillet golden
steps:
- do: نجفف السمك ونتبّله بالثوم وعصير الليمون والكمون والملح، ونتركه في الثلاجة 15 دقيقة.
  add: [white-fish-fillet 650 g, garlic 3 (مهروس), lemon-juice 2 tbsp, cumin 1.5 tsp, salt 1 tsp]
  wait: 15
  skill: [marinate]
- do: نخلط الدقيق والبابريكا في طبق، ونقلّب فيه كل شريحة وننفض الزائد.
  add: [flour 0.5 cup or rice-flour, paprika 1 tsp]
- do: نسخّن الزيت في مقلاة على نار فوق المتوسطة حتى تفور فيه رشة دقيق، وننزل الشرائح برفق بعيدًا عنا، ونقليها على دفعات 3 دقائق لكل وجه، والسميكة أطول قليلًا.
  add: [vegetable-oil 6 tbsp]
  timer: 3
  skill: [pan-fry]
  cue: تصير القشرة ذهبية، واللحم أبيض معتمًا يتفتت بالشوكة.
- do: نرفعها على مناديل المطبخ، ونقدمها ساخنة مع الليمون.
  add: [lemon 1 optional (أرباع)]
