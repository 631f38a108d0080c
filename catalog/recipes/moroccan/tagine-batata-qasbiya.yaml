title: طاجين البطاطا القصبية
aliases: [طاجين الطرطوفة, Jerusalem Artichoke Tagine]
about: البطاطا القصبية درنة شتوية قريبة الطعم من الخرشوف، تُطبخ بالمرق الأصفر.
course: main
serves: 4
minutes: {prep: 30, cook: 120}
picture: tagine yellow
steps:
- do: نقلّب اللحم مع البصل والثوم وزيت الزيتون والبهارات والملح على نار متوسطة 10 دقائق.
  add: [bone-in-lamb 900 g, onion 1 (مفروم), garlic 3, olive-oil 4 tbsp, ground-ginger 1.5 tsp, saffron pinch, turmeric 0.5 tsp, salt 1 tsp]
  timer: 10
  skill: [brown]
  cue: يتغير لون اللحم.
- do: نضيف الماء، ونغطي على نار هادئة 80 دقيقة.
  add: [water 600 ml]
  timer: 80
  skill: [stew]
  cue: يطرى اللحم.
- do: نقشّر الطرطوفة ونقلّبها في عصير الليمون كي لا تسودّ.
  add: [jerusalem-artichoke 800 g, lemon-juice 2 tbsp]
- do: نضيفها مع الكزبرة الخضراء والزيتون، ونطهو بغطاء موارب 30 دقيقة.
  add: [cilantro 0.5 (مفرومة), green-olive 80 g]
  timer: 30
  cue: تلين دون أن تتفتت.
