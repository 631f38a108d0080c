title: عدس بحامض
aliases: [شوربة عدس بالسلق, عدس بالحامض, Adas bil Hamod]
about: حساء لبناني من العدس الصحيح والسلق، يؤكل ساخنًا في الشتاء وباردًا في الصيف.
course: soup
serves: 6
minutes: {prep: 15, cook: 48}
picture: soup green
steps:
- do: نسلق العدس في الماء 20 دقيقة.
  add: [brown-lentil 280 g, water 2 l]
  timer: 20
  skill: [boil]
  cue: يقارب النضج.
- do: نضيف البطاطس مكعبات والسلق مفرومًا والملح، ونطهو 15 دقيقة.
  add: [potato 2, chard 400 g, salt 2 tsp]
  timer: 15
  skill: [chop, simmer]
  cue: تلين البطاطس.
- do: نقلّب البصل والثوم والكزبرة في زيت الزيتون 7 دقائق.
  add: [onion 1 (مفروم), garlic 6 (مهروس), cilantro 1 (مفرومة), olive-oil 5 tbsp]
  timer: 7
  skill: [saute]
  cue: يلين البصل.
- do: نضيفها إلى القدر مع عصير الليمون ونغلي 5 دقائق.
  add: [lemon-juice 120 ml]
  timer: 5
  cue: يطرى العدس تمامًا.
