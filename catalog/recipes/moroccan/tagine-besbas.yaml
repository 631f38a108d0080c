title: طاجين البسباس باللحم
aliases: [طاجين الشمر, Moroccan Fennel Tagine]
about: البسباس هو الشمر عند المغاربة، ويحلو طعمه حين يُطهى في مرق الزعفران.
course: main
serves: 4
minutes: {prep: 15, cook: 125}
picture: tagine yellow
steps:
- do: نقلّب اللحم مع البصل والثوم وزيت الزيتون والبهارات والملح على نار متوسطة 10 دقائق.
  add: [veal 800 g (قطع), onion 1 (مفروم), garlic 2, olive-oil 4 tbsp, ground-ginger 1.5 tsp, saffron pinch, black-pepper 0.5 tsp, salt 1 tsp]
  timer: 10
  skill: [brown]
  cue: يتحمر اللحم قليلًا.
- do: نضيف الماء، ونطهو تحت الغطاء على نار هادئة 75 دقيقة.
  add: [water 600 ml]
  timer: 75
  skill: [stew]
  cue: يقارب اللحم النضج.
- do: ننزع أوراق الشمر القاسية ونقطعه أرباعًا، ونطهوه فوق اللحم 30 دقيقة.
  add: [fennel 4]
  timer: 30
  cue: تدخل السكين قاعدته بسهولة.
- do: نضيف الليمون المخلل وعصير الليمون، ونغلي المرق مكشوفًا 10 دقائق.
  add: [preserved-lemon 0.5, lemon-juice 1 tbsp]
  timer: 10
  cue: يثخن المرق.
