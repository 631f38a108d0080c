title: بطاطا كوشة
aliases: [بطاطا في الكوشة, دجاج بالدرسة في الفرن, Batata Koucha]
about: الكوشة هي الفرن في كلام الجزائريين، وإليها كانت تُحمل هذه الصينية المتبلة بالدرسة.
course: main
serves: 4
minutes: {prep: 15, cook: 70}
equipment: [فرن]
picture: tray-bake orange
steps:
- do: ندق الثوم مع البابريكا والكمون والملح، ونخلطه بالزيت ومعجون الطماطم.
  add: [garlic 6, paprika 1 tbsp, cumin 1 tsp, salt 2 tsp, olive-oil 4 tbsp, tomato-paste 1 tbsp]
- do: نقلّب فيه الدجاج والبطاطس، ونرصّهما في صينية مع الغار والماء.
  add: [chicken-thigh 900 g, potato 900 g (أرباع), bay-leaf 2, water 1.25 cup]
- do: نغطيها بورق الألمنيوم ونخبزها في فرن مسخّن على 200 درجة 45 دقيقة.
  add: [foil]
  timer: 45
  skill: [roast]
  cue: تلين البطاطس.
- do: نكشفها ونكمل 25 دقيقة.
  timer: 25
  cue: يتحمر الدجاج ويبلغ 74 درجة.
