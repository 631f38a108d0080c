title: الدجاج المشرمل
aliases: [دجاج مشرمل مغربي, Chicken Mchermel]
about: المشرمل مرق بين الأصفر والأحمر، يجمع زنجبيل المقلّي وكمون المحمّر مع أعشاب كثيرة.
course: main
serves: 4
minutes: {prep: 20, cook: 72, wait: 60}
picture: tagine orange
steps:
- do: ندهن الدجاج بالثوم والبهارات والملح وزيت الزيتون، ونتركه في الثلاجة ساعة.
  add: [chicken-pieces 1.2 kg, garlic 5 (مهروس), paprika 2 tsp, cumin 1 tsp, ground-ginger 1 tsp, saffron pinch, salt 0.75 tsp, olive-oil 4 tbsp]
  wait: 60
  skill: [marinate]
- do: نقلّبه مع البصل في قدر على نار متوسطة 12 دقيقة.
  add: [onion 2 (مبشور)]
  timer: 12
  skill: [brown]
  cue: يحمرّ الدجاج.
- do: نضيف الكزبرة الخضراء والبقدونس والماء، ونغطي على نار هادئة 45 دقيقة.
  add: [cilantro 1 (مفرومة), parsley 0.5 (مفروم), water 250 ml]
  timer: 45
  skill: [simmer]
  cue: ينفصل اللحم عن العظم.
- do: نضيف الزيتون والليمون المخلل وعصير الليمون، ونطهو دون غطاء 15 دقيقة.
  add: [olive 120 g (أحمر), preserved-lemon 1, lemon-juice 2 tbsp]
  timer: 15
  cue: يثخن المرق.
