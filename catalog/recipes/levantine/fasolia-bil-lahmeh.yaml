title: يخنة الفاصوليا البيضاء بالكزبرة
aliases: [فاصوليا ورز, فاصوليا حب, Fasolia w Riz]
about: يخنة الشتاء في لبنان وسوريا، وتميزها تقلية الكزبرة والثوم في آخر الطبخ.
course: main
serves: 6
minutes: {prep: 15, cook: 115, wait: 720}
picture: stew red
steps:
- do: ننقع الفاصوليا في ماء وافر 12 ساعة ونصفيها.
  add: [white-bean 400 g, water]
  wait: 720
  skill: [soak]
- do: نحمّر اللحم والبصل في الزيت 8 دقائق.
  add: [lamb 500 g (مكعبات), onion 1 (مفروم), vegetable-oil 2 tbsp]
  timer: 8
  skill: [brown]
  cue: يتحمر اللحم.
- do: نضيف الفاصوليا والماء، ونغلي بقوة 10 دقائق وننزع الرغوة.
  add: [water 1.75 l]
  timer: 10
  skill: [boil, skim]
  cue: يصفو السطح.
- do: نخفض النار ونطهو مغطى 70 دقيقة.
  timer: 70
  skill: [simmer]
  cue: تُهرس الحبة بسهولة ويطرى اللحم.
- do: نضيف معجون الطماطم والبهارات والملح ونطهو 20 دقيقة.
  add: [tomato-paste 4 tbsp, seven-spice 1.5 tsp, salt 2 tsp]
  timer: 20
  skill: [stew]
  cue: يثخن المرق.
- do: نقلّب الثوم والكزبرة في زيت الزيتون دقيقة ونضيفهما إلى القدر.
  add: [garlic 6 (مهروس), cilantro 1 (مفرومة), olive-oil 2 tbsp]
  timer: 1
  skill: [tasha]
  cue: تفوح الرائحة.
