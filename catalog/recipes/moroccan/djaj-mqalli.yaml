title: طاجين الدجاج بالزيتون والحامض المصير
aliases: [دجاج مقلّي, طاجين دجاج بالزيتون, Moroccan Chicken Tagine with Preserved Lemon]
about: المقلّي في لغة أهل فاس مرق أصفر بالزنجبيل والزعفران، ويميّزه هنا الليمون المخلل والزيتون.
course: main
labels: [classic, guests]
serves: 4
minutes: {prep: 20, cook: 75, wait: 60}
equipment: [طاجين أو قدر ثقيلة]
picture: tagine yellow
steps:
- do: ندهن الدجاج بالثوم والكزبرة الخضراء والبهارات والملح، ونتركه في الثلاجة ساعة.
  add: [chicken-pieces 1.2 kg, garlic 4 (مهروس), cilantro 0.5 (مفرومة), ground-ginger 2 tsp, turmeric 1 tsp, black-pepper 0.5 tsp, saffron pinch, salt 0.75 tsp]
  wait: 60
  skill: [marinate]
- do: نفرش البصل في الطاجين مع زيت الزيتون ونضع الدجاج فوقه، ونطهوه على نار متوسطة إلى هادئة 15 دقيقة مع تقليبه.
  add: [onion 3 (مفروم ناعمًا), olive-oil 4 tbsp]
  timer: 15
  cue: يذبل البصل ويصفرّ الدجاج.
- do: نصب الماء دافئًا من الجانب، ونغطي الطاجين ونتركه على نار هادئة 45 دقيقة.
  add: [water 200 ml]
  timer: 45
  skill: [simmer]
  cue: ينفصل اللحم عن العظم وتخرج منه عصارة صافية.
- do: نضيف الزيتون والليمون المخلل، ونكمل الطهي دون غطاء 15 دقيقة.
  add: [green-olive 120 g (مغسول), preserved-lemon 1 (مقطع أرباعًا)]
  timer: 15
  skill: [reduce]
  cue: يثخن المرق وينفصل عنه الزيت.
