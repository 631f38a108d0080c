title: طاجين الأخطبوط
aliases: [طاجين الروطالة, أزايز, Moroccan Octopus Tagine]
about: من أطباق الداخلة وساحل سوس، يُسلق أخطبوطه أولًا ثم يُكمل نضجه في الشرمولة.
course: main
serves: 4
minutes: {prep: 15, cook: 85}
picture: tagine red
steps:
- do: نسلق الأخطبوط مع ورق الغار في ماء يغمره على نار هادئة 50 دقيقة والقدر مغطاة، ثم نقطعه.
  add: [octopus 1.2 kg (منظف), bay-leaf 2, water]
  timer: 50
  skill: [boil]
  cue: تدخل السكين أسمك ذراع.
- do: نشوّح البصل والثوم في زيت الزيتون 7 دقائق.
  add: [onion 1 (مفروم), garlic 5, olive-oil 4 tbsp]
  timer: 7
  skill: [saute]
  cue: يذبل البصل.
- do: نضيف الأخطبوط والطماطم والبهارات والملح والكزبرة الخضراء والزيتون، ونطهو بغطاء موارب 28 دقيقة.
  add: [tomato 4 (مبشورة), paprika 2 tsp, cumin 1.5 tsp, salt 0.25 tsp, cilantro 0.5 (مفرومة), green-olive 60 g]
  timer: 28
  skill: [simmer]
  cue: يطرى الأخطبوط وتثخن الصلصة.
