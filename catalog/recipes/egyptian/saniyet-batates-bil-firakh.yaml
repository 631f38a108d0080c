title: صينية بطاطس بالفراخ
aliases: [صينية بطاطس مصرية, بطاطس ني في ني, Egyptian Potato and Chicken Tray]
about: تُرصّ مكوناتها كلها نيئة وتدخل الفرن معًا، ولذلك تسمى ني في ني.
course: main
labels: [classic]
serves: 4
minutes: {prep: 20, cook: 80}
equipment: [فرن, صينية]
picture: tray-bake red
steps:
- do: نقطّع البطاطس والبصل والفلفل الرومي حلقات، ونخلطها في الصينية مع الثوم.
  add: [potato 1 kg, onion 2, green-bell-pepper 1, garlic 6 (شرائح)]
  skill: [chop]
- do: نضيف الدجاج وندعك الجميع بالزيت والملح والبهارات.
  add: [chicken-pieces 1.2 kg, vegetable-oil 3 tbsp, salt 2.5 tsp, mixed-spice 2 tsp, black-pepper 0.5 tsp]
- do: نصب الطماطم والماء، ونغطيها بورق الألمنيوم ونخبزها في فرن مسخّن مسبقًا على 200 درجة 60 دقيقة.
  add: [tomato 5 (معصورة), water 1 cup, foil 1]
  timer: 60
  skill: [bake]
  cue: تلين البطاطس وتخرج من الدجاج عصارة صافية.
- do: نكشفها ونتركها 20 دقيقة.
  timer: 20
  cue: يتحمر الوجه وتثخن الصلصة.
