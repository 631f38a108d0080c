title: مي غورينغ
aliases: [مي جورنج, مكرونة جاوية, نودلز إندونيسية مقلية, Mie Goreng]
about: نودلز عربات جاوة، وعنها أُخذت نكهة الشعيرية السريعة المقلية.
course: main
serves: 3
minutes: {prep: 15, cook: 13}
picture: noodles brown
steps:
- do: نسلق نودلز البيض 3 دقائق، ونصفيها ونخلطها بصلصة الصويا الحلوة.
  add: [egg-noodle 250 g or rice-noodle, sweet-soy-sauce 4 tbsp or coconut-aminos]
  timer: 3
  skill: [boil-pasta]
  cue: تتفكك وتلين.
- do: نشوّح الشالوت والثوم والروبيان في الزيت 4 دقائق، ونحرّك معها البيض في آخرها.
  add: [shallot 4, garlic 3, shrimp 180 g optional, vegetable-oil 3 tbsp, egg 2 optional]
  timer: 4
  cue: يتورد الروبيان وينعقد البيض.
- do: نضيف الملفوف والبوك تشوي والنودلز والملح والفلفل الأبيض، ونقلّب على نار قوية 4 دقائق.
  add: [cabbage 150 g (شرائط), bok-choy 1 (مقطع), salt 0.5 tsp, white-pepper 0.5 tsp]
  timer: 4
  skill: [stir-fry]
  cue: تذبل الخضار وتجف النودلز.
