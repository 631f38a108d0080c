title: طاجين اللحم بالفول الأخضر
aliases: [طاجين الفول, Moroccan Fresh Fava Tagine]
about: يُطبخ في أول الربيع حين يكون الفول طريًا يؤكل بقشره.
course: main
serves: 4
minutes: {prep: 25, cook: 120}
picture: tagine green
steps:
- do: نقلّب اللحم مع البصل والثوم وزيت الزيتون والبهارات والملح على نار متوسطة 10 دقائق.
  add: [lamb-shoulder 800 g (قطع), onion 1 (مفروم), garlic 4, olive-oil 4 tbsp, ground-ginger 1 tsp, turmeric 1 tsp, paprika 1 tsp, salt 1 tsp]
  timer: 10
  skill: [brown]
  cue: يتحمر اللحم.
- do: نضيف الماء، ونطهو تحت الغطاء على نار هادئة 75 دقيقة.
  add: [water 650 ml]
  timer: 75
  skill: [stew]
  cue: يبدأ اللحم يطرى.
- do: ننزع الطرف الأسود من حبات الفول، ونضيفها مع الكزبرة الخضراء ونطهو 25 دقيقة.
  add: [fresh-fava 600 g (مفصص), cilantro 1 (مفرومة)]
  timer: 25
  cue: تلين الحبات.
- do: نضيف الليمون المخلل والزيتون، ونغلي المرق مكشوفًا 10 دقائق.
  add: [preserved-lemon 0.5, green-olive 80 g]
  timer: 10
  cue: يثخن المرق.
