title: بونيه بودينغ الكاكاو
aliases: [كريم كراميل بالشوكولاتة الإيطالي, Bonet]
about: بودينغ من بيمونتي ببسكويت اللوز، معنى اسمه القبعة.
course: sweet
serves: 8
minutes: {prep: 20, cook: 65, wait: 360}
equipment: [فرن, قالب مستطيل]
picture: pudding dark disc
steps:
- do: نغلي السكر والماء دون تحريك 8 دقائق، ونصبه بحذر في القالب.
  add: [sugar 120 g, water 3 tbsp]
  timer: 8
  skill: [caramel]
  cue: يصير بلون العنبر.
- do: نخفق البيض والسكر والكاكاو، ثم نضيف الحليب الدافئ والإسبريسو وبسكويت اللوز.
  add: [egg 5, sugar 100 g, cocoa 45 g, milk 500 ml or almond-milk, espresso 30 ml, amaretti 100 g optional (مطحون)]
  skill: [whisk]
- do: نصبه في القالب، ونخبزه في صينية ماء ساخن في فرن مسخّن مسبقًا على 160 درجة 55 دقيقة.
  timer: 55
  skill: [water-bath]
  cue: يتماسك ويرتج وسطه قليلًا.
- do: نبرّده 6 ساعات، ثم نمرر سكينًا حوله ونقلبه.
  wait: 360
  skill: [set]
