title: يخنة اللحم الفيتنامية
aliases: [بو خو, Bo Kho]
about: يخنة باليانسون النجمي وعشبة الليمون، تؤكل صباحًا بالخبز.
course: main
serves: 5
minutes: {prep: 20, cook: 135}
picture: stew red
steps:
- do: نقلّب اللحم بالثوم والزنجبيل والبهارات والسكر، ونحمّره مع البصل في الزيت 10 دقائق.
  add: [beef-shank 900 g (مكعبات), garlic 4, ginger 25 g, five-spice 2 tsp, paprika 2 tsp, sugar 2 tsp, onion 1 (مفروم), vegetable-oil 2 tbsp]
  timer: 10
  skill: [brown]
  cue: يتحمر من كل جهة.
- do: نضيف معجون الطماطم وعشبة الليمون واليانسون النجمي وصلصة السمك وماء جوز الهند والماء، ونطهو مغطى على نار هادئة 100 دقيقة.
  add: [tomato-paste 3 tbsp, lemongrass 3, star-anise 3, fish-sauce 3 tbsp or salt 1.5 tsp, coconut-water 450 ml, water 600 ml]
  timer: 100
  skill: [stew]
  cue: يطرى اللحم.
- do: نضيف الجزر ونكمل 25 دقيقة، ونقدمها بالريحان التايلندي والخبز الفرنسي.
  add: [carrot 4 (قطع كبيرة), thai-basil 0.25, baguette 1 optional]
  timer: 25
  cue: يلين الجزر.
