title: يخنة البطاطا بالكزبرة
aliases: [يخنة بطاطا, بطاطا ورز, مرقة بطاطا باللحم, Yakhnet Batata]
about: يخنة لبنانية بيضاء المرق، نكهتها من الكزبرة والثوم والليمون.
course: main
serves: 5
minutes: {prep: 15, cook: 105}
picture: stew yellow
steps:
- do: نحمّر اللحم والبصل في الزيت 8 دقائق.
  add: [stewing-beef 500 g, onion 1 (مفروم), vegetable-oil 2 tbsp]
  timer: 8
  skill: [brown]
  cue: يتحمر اللحم.
- do: نضيف الماء والبهارات ونطهو مغطى على نار هادئة 65 دقيقة.
  add: [water 1.1 l, seven-spice 1 tsp]
  timer: 65
  skill: [simmer]
  cue: يطرى اللحم.
- do: نقلّب مكعبات البطاطس في الزيت على نار قوية 8 دقائق، ثم نضيف الثوم والكزبرة.
  add: [potato 1 kg, vegetable-oil 3 tbsp, garlic 6 (مهروس), cilantro 1 (مفرومة)]
  timer: 8
  skill: [saute]
  cue: تتورد أطرافها.
- do: نضيفها إلى اللحم مع الملح ونطهو 18 دقيقة، ثم نضيف عصير الليمون.
  add: [salt 2 tsp, lemon-juice 3 tbsp]
  timer: 18
  skill: [stew]
  cue: تلين البطاطس.
