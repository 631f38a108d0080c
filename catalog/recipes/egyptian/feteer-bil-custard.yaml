title: فطير حلو بالكاسترد
aliases: [فطيرة بالسكر واللبن, فطيرة كريمة, Egyptian Custard Feteer]
about: يرشها الفطاطري بالحليب الساخن والسكر لحظة خروجها، فتلين من الداخل.
course: sweet
serves: 6
minutes: {prep: 45, cook: 35, wait: 60}
equipment: [فرن]
picture: layered-pastry golden square
steps:
- do: نعجن الدقيق والملح بالماء حتى يمط، ونقسمه كرات ندهنها بالزيت ونريحها ساعة.
  group: للعجين
  add: [bread-flour 350 g, salt 0.5 tsp, water 220 ml, vegetable-oil 2 tbsp]
  wait: 60
  skill: [knead]
- do: نذيب النشا والسكر والفانيليا في الحليب البارد، ونقلّبه على النار 7 دقائق.
  group: للحشو والوجه
  add: [cornstarch 4 tbsp, sugar 5 tbsp, vanilla 1 tsp, milk 2 cup]
  timer: 7
  skill: [thicken]
  cue: يغلي ويثخن.
- do: نفرد الحشو في طبق، ونبرّده مغطى في الثلاجة 45 دقيقة ريثما ترتاح العجينة.
  wait: 45
- do: نمط كل كرة على سطح مدهون بالسمن حتى تشف، ونفرد الحشو في وسطها، ونطوي الأطراف مع دهن كل طية.
  add: [ghee 90 g]
  skill: [stretch-dough]
- do: نخبزها في فرن مسخّن مسبقًا على 240 درجة 14 دقيقة.
  timer: 14
  skill: [bake]
  cue: تنتفخ وتتحمر.
- do: نرشها بالحليب الساخن والسكر البودرة ونقطّعها.
  add: [milk 0.5 cup, powdered-sugar 4 tbsp]
