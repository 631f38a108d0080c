title: سلطة طحينة مصرية
aliases: [طحينة بالخل والكمون, طحينة الكبابجي, سلطة طحينة, صوص طحينة, Egyptian Tahina]
about: طحينة المشويات والسمك، يميزها الخل والكمون عن الطرطور الشامي.
course: sauce
labels: [classic]
serves: 6
minutes: {prep: 8}
picture: dip cream
steps:
- do: ندق الثوم مع الملح والكمون والشطة.
  add: [garlic 2, salt 0.5 tsp, cumin 1 tsp, chili-powder pinch optional]
  skill: [pound]
- do: نضيف الطحينة والخل وعصير الليمون ونقلّب حتى تتكتل.
  add: [tahini 150 g, vinegar 1 tbsp, lemon-juice 2 tbsp]
- do: نضيف الماء بالتدريج مع الخفق حتى تنعم وتبيضّ.
  add: [water 140 ml]
  skill: [whisk]
