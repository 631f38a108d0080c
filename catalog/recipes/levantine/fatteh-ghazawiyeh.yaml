title: فتة غزاوية
aliases: [فتة غزة بالدجاج, Gazan Fatteh]
about: فتة ولائم غزة، بلا لبن، خبزها رقيق وتؤكل مع دقة الفلفل والليمون.
course: main
serves: 6
minutes: {prep: 25, cook: 85}
equipment: [فرن]
picture: rice-platter white
steps:
- do: نسلق الدجاج في الماء مع البصل والهيل والقرفة والملح، مغطى على نار هادئة، 45 دقيقة.
  add: [chicken 1.6 kg (أرباع), water 2.25 l, onion 1, cardamom 8, cinnamon-stick 1, salt 1 tbsp]
  timer: 45
  skill: [simmer, skim]
  cue: يبلغ داخله 74 درجة.
- do: نقلّب الأرز المغسول بالسمن، ونطهوه في مثل حجمه ونصف من ماء السلق مغطى 20 دقيقة.
  add: [short-grain-rice 550 g, ghee 2 tbsp or olive-oil]
  timer: 20
  skill: [absorb-rice]
  cue: يجف السائل.
- do: نحمّر الدجاج في فرن مسخَّن إلى 230 درجة 12 دقيقة.
  timer: 12
  skill: [broil]
  cue: يصير جلده ذهبيًا.
- do: ندق الثوم والفلفل الحار ونخلطهما بعصير الليمون.
  add: [garlic 5, green-chili 3, lemon-juice 6 tbsp]
  skill: [pound]
- do: نقطّع خبز الصاج ونشبعه بماء السلق، ونغطيه بالأرز والدجاج واللوز، ونقدّم الخليط الحار بجانبه.
  add: [saj-bread 3 or gluten-free-bread 7, almond 50 g optional (محمص)]
  skill: [layer]
