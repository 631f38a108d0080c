title: سلطة الجرجير بالسماق
aliases: [سلطة روكا, Rocca Salad]
about: جرجير وبصل وسماق، تُقدَّم مع المشاوي والسمك.
course: salad
serves: 4
minutes: {prep: 10}
picture: salad green
steps:
- do: نغسل الجرجير ونجففه ونقص سيقانه.
  add: [arugula 3]
- do: نقطّع البصل شرائح رفيعة ونفركه بالسماق والملح، ونقطّع الطماطم.
  add: [red-onion 1, sumac 1 tbsp, salt 0.5 tsp, tomato 2]
  skill: [chop]
- do: نقلّب الجميع بعصير الليمون ودبس الرمان وزيت الزيتون قبل الأكل مباشرة.
  add: [lemon-juice 2 tbsp, pomegranate-molasses 1 tbsp, olive-oil 3 tbsp]
  skill: [dress]
