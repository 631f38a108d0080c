title: سمبوسة التونة
aliases: [سنبوسة تونة, سمبوسك تونة, سمبوسة تونة بالفرن, Tuna Samosa]
about: حشوة من علبة التونة لا تحتاج إلى طبخ، في مثلثات تتحمر في الفرن.
course: side
labels: [ramadan]
serves: 5
minutes: {prep: 30, cook: 18}
equipment: [فرن]
picture: turnovers golden triangle
steps:
- do: نعصر التونة من سائلها، ونفتتها مع البصل الأخضر والفلفل الحار والكزبرة الخضراء والكمون والملح وعصير الليمون.
  add: [canned-tuna 2, green-onion 4 (مفروم), green-chili 1 (مفروم), cilantro 3 tbsp (مفرومة), cumin 1 tsp, salt 0.25 tsp, lemon-juice 1 tbsp]
- do: نوزع الحشوة على الرقائق ونلف كل واحدة مثلثًا محكمًا، ونثبت طرفه بعجينة من الدقيق والماء.
  add: [samosa-wrapper 20, flour 1.5 tbsp, water 2 tbsp]
  skill: [seal-pastry]
- do: ندهن الوجهين بالزيت، ونخبزها في فرن مسخّن على 200 درجة 18 دقيقة ونقلبها في منتصف المدة.
  add: [vegetable-oil 3 tbsp]
  timer: 18
  skill: [bake]
  cue: تتلون زواياها وتتكسر قشرتها عند الضغط.
- do: نقدمها ساخنة، وما يبقى يُحفظ في الثلاجة يومين.
