title: يخنة السبانخ بالليمون
aliases: [سبانخ ورز, سبانخ باللحمة, سبانخ باللحمة المفرومة, Sabanekh w Riz]
about: سبانخ باللحم المفروم والكزبرة، تُطبخ في الشام خضراء بلا طماطم ويُعصر عليها الليمون.
course: main
serves: 4
minutes: {prep: 15, cook: 27}
picture: stew green
steps:
- do: نحمّر اللحم والبصل في زيت الزيتون مع البهارات والملح 10 دقائق.
  add: [minced-beef 350 g, onion 1 (مفروم), olive-oil 2 tbsp, allspice 1 tsp, salt 1.25 tsp]
  timer: 10
  skill: [brown]
  cue: لا أثر للون الوردي.
- do: نضيف الثوم والكزبرة ونقلّب دقيقتين.
  add: [garlic 5 (مهروس), cilantro 1 (مفرومة)]
  timer: 2
  skill: [saute]
  cue: تفوح الرائحة.
- do: نضيف السبانخ على دفعات ثم الماء، ونطهو مغطى 12 دقيقة.
  add: [spinach 1 kg (مقطعة), water 1 cup]
  timer: 12
  skill: [stew]
  cue: تذبل وتبقى خضراء.
- do: نضيف عصير الليمون ونقدّمها مع الأرز.
  add: [lemon-juice 4 tbsp, cooked-rice 600 g optional]
