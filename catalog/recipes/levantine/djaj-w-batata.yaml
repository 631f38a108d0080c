title: صينية دجاج وبطاطا بالثوم والحامض
aliases: [دجاج بالثوم والليمون, جاج وبطاطا, Djej w Batata]
about: صينية لبنانية تُسقى قرب نضجها بالثوم والليمون فتتشربهما البطاطا.
course: main
serves: 4
minutes: {prep: 15, cook: 65}
equipment: [فرن]
picture: tray-bake golden
steps:
- do: نقطّع البطاطس شرائح سميكة، ونخلطها في صينية مع الدجاج وزيت الزيتون والبهارات والملح.
  add: [potato 1 kg, chicken-pieces 1.2 kg, olive-oil 3 tbsp, allspice 1 tsp, salt 2 tsp]
  skill: [chop]
- do: نشويها في فرن مسخَّن إلى 210 درجات 45 دقيقة.
  timer: 45
  skill: [roast]
  cue: يتورد الجلد وتلين البطاطس.
- do: نخلط الثوم بعصير الليمون وزيت الزيتون والماء ونصبّه عليها.
  add: [garlic 12 (مهروس), lemon-juice 120 ml, olive-oil 3 tbsp, water 0.5 cup]
- do: نعيدها إلى الفرن 20 دقيقة.
  timer: 20
  cue: يبلغ داخل الدجاج 74 درجة.
