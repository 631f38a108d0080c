title: الفول الأخضر المشرمل
aliases: [سلطة الفول المغربية, Moroccan Fava Bean Salad]
about: سلطة ربيعية مطبوخة، ينضج فولها في تتبيلته حتى لا يبقى إلا الزيت.
course: salad
serves: 4
minutes: {prep: 15, cook: 25}
picture: beans green
steps:
- do: نضع الفول الأخضر مع الثوم وزيت الزيتون والبهارات والملح والماء، ونغطيه على نار متوسطة 18 دقيقة.
  add: [fresh-fava 500 g (مفصص), garlic 3, olive-oil 4 tbsp, paprika 1.5 tsp, cumin 1 tsp, salt 0.5 tsp, water 250 ml]
  timer: 18
  skill: [simmer]
  cue: تلين الحبات.
- do: نضيف الكزبرة الخضراء والليمون المخلل، ونطهو دون غطاء 7 دقائق.
  add: [cilantro 0.5 (مفرومة), preserved-lemon 0.5]
  timer: 7
  cue: يجف الماء.
