title: سمك موفى
aliases: [سمك مخبازة, صيد موفى, Mofa Fish]
about: سمكة مفتوحة تُطلى بالبسباس الأحمر وتُشوى في الموفى، تنور مخبازات عدن والحديدة.
course: main
labels: [classic, guests]
serves: 4
minutes: {prep: 20, cook: 20, wait: 30}
equipment: [فرن]
picture: whole-fish red
steps:
- do: ننظف السمك ونفتحه من الظهر كالكتاب، ونجففه ونرشه بالملح.
  add: [trevally 1.5 kg or sea-bream, salt 2 tsp]
  skill: [clean-seafood]
- do: نخلط الفلفل الأحمر والثوم والكمون وعصير الليمون والزيت، ونطلي به السمك ونتركه في الثلاجة 30 دقيقة.
  add: [kashmiri-chili 2 tbsp or paprika, garlic 5 (مهروس), cumin 2 tsp, lemon-juice 3 tbsp, vegetable-oil 3 tbsp]
  wait: 30
  skill: [marinate]
- do: نضعه وجلده إلى أسفل على صينية محمّاة، ونشويه في فرن مسخّن مسبقًا على 250 درجة 15 دقيقة.
  timer: 15
  skill: [roast]
  cue: يبيض داخله ويتفتت بالشوكة.
- do: نحمّره تحت الشواية 4 دقائق ونقدمه مع الملوح.
  add: [mulawah 2 optional]
  timer: 4
  skill: [broil]
  cue: تسود أطرافه قليلًا.
