title: سمبوسة حلوة
aliases: [سمبوسة حلوة بحرينية, Sweet Samboosa]
about: مثلثات صغيرة محشوة باللوز والسكر والهيل، من دكاكين الحلوى في البحرين والكويت.
course: sweet
serves: 8
minutes: {prep: 45, cook: 15}
picture: turnovers golden triangle
steps:
- do: نطحن اللوز خشنًا، ونخلطه بالسكر البودرة والهيل وماء الورد.
  add: [almond 200 g, powdered-sugar 100 g, ground-cardamom 2 tsp, rose-water 1 tbsp]
  skill: [blend]
- do: نقص الرقائق شرائط ضيقة ونحشوها ونطويها، ونلصقها بالدقيق المعجون بالماء.
  add: [samosa-wrapper 16, flour 2 tbsp, water 3 tbsp]
  skill: [seal-pastry]
- do: نقليها في زيت على 165 درجة 3 دقائق، ونرشها بالسكر البودرة.
  add: [vegetable-oil, powdered-sugar 2 tbsp]
  timer: 3
  skill: [deep-fry]
  cue: تصير ذهبية فاتحة.
