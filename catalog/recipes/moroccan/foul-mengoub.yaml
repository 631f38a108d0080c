title: الفول المنكوب
aliases: [فول كناوة, Foul Mengoub]
about: فول يابس يُنقر طرفه ويُطهى بقشره في الثوم والكمون، من أكلات الشتاء الشعبية.
course: side
serves: 5
minutes: {prep: 25, cook: 120, wait: 600}
picture: beans brown
steps:
- do: ننقع الفول في ماء وفير 10 ساعات، ثم نصفيه وننزع الطرف الأسود من كل حبة.
  add: [fava-bean 400 g, water]
  wait: 600
  skill: [soak]
- do: نغليه في الماء، ثم نطهوه مغطى على نار هادئة 100 دقيقة.
  add: [water 1.5 l]
  timer: 100
  skill: [simmer]
  cue: تُهرس الحبة بسهولة.
- do: نضيف الثوم وزيت الزيتون والبهارات والملح والكزبرة الخضراء، ونطهو دون غطاء 20 دقيقة.
  add: [garlic 5 (مهروس), olive-oil 4 tbsp, paprika 2 tsp, cumin 2 tsp, salt 1.5 tsp, cilantro 0.5]
  timer: 20
  cue: تبقى صلصة قليلة.
