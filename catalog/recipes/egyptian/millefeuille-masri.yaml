title: ملفيه مصري بالمربى
aliases: [ميلفيه الحلواني, ميلفاي, ميل فاي, Egyptian Jam Millefeuille]
about: ملفيه محلات الجاتوه الشعبية، ورق هش بين طبقاته كريمة ومربى ووجهه سكر.
course: sweet
serves: 8
minutes: {prep: 70, cook: 35, wait: 240}
equipment: [فرن, نشابة]
picture: layered-pastry white square
steps:
- do: نعجن الدقيق والملح بالماء البارد والخل، ونبرّد العجين 30 دقيقة.
  group: للعجين
  add: [flour 300 g, salt 0.75 tsp, water 165 ml, vinegar 1 tsp]
  wait: 30
  skill: [knead]
- do: نغلّف به الزبدة الباردة مبسوطة لوحًا، ونفرده ونطويه أثلاثًا خمس مرات، مع تبريد بين الطيات مجموعه 120 دقيقة.
  add: [butter 230 g]
  wait: 120
  skill: [laminate]
- do: نفرده رقيقًا ونقسمه ثلاثة ألواح نثقبها بالشوكة، ونخبزها في فرن مسخّن مسبقًا على 200 درجة 25 دقيقة.
  timer: 25
  skill: [roll-dough, bake]
  cue: تصير ذهبية جافة حتى وسطها.
- do: نخفق صفار البيض والسكر والنشا والفانيليا في الحليب، ونقلّبها على نار متوسطة 8 دقائق.
  group: للحشو
  add: [egg-yolk 3, sugar 100 g, cornstarch 45 g, vanilla 1 tsp, milk 500 ml]
  timer: 8
  skill: [custard]
  cue: تغلي وتثخن.
- do: ننقل الحشو إلى طبق واسع ونبرّده مغطى في الثلاجة 90 دقيقة، ثم نخفقه حتى يعود أملس.
  wait: 90
- do: ندهن لوحًا بالمربى وآخر بالحشو ونرصّ الألواح، ونرش السكر البودرة ونقطّع بسكين مسنن.
  add: [apricot-jam 150 g, powdered-sugar 40 g]
