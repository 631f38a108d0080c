title: نيودي الريكوتا والسبانخ
aliases: [كرات الريكوتا المسلوقة, مالفاتي, Gnudi]
about: كرات توسكانية هي حشوة الرافيولي من غير عجينها.
course: main
serves: 4
minutes: {prep: 25, cook: 20, wait: 30}
picture: dumplings green ball
steps:
- do: نذبّل السبانخ على نار متوسطة 4 دقائق، ونعصرها حتى تجف تمامًا ونفرمها.
  add: [spinach 500 g]
  timer: 4
  skill: [drain]
  cue: تذبل الأوراق.
- do: نخلطها بالريكوتا والبيض والبارميزان والدقيق وجوزة الطيب والملح، ونبرّد الخليط 30 دقيقة.
  add: [ricotta 300 g (مصفاة), egg 1, parmesan 60 g, flour 60 g or gluten-free-flour, nutmeg pinch, salt 0.5 tsp]
  wait: 30
- do: نكوّره كرات قطرها 3 سم وندحرجها في الدقيق.
  add: [flour 40 g or rice-flour]
  skill: [shape-balls]
- do: نطهوها في ماء يرتجف دون غليان 4 دقائق، ونسقيها الزبدة المذابة مع المريمية.
  add: [water, butter 60 g, fresh-sage 8]
  timer: 4
  skill: [poach]
  cue: تطفو وتتماسك.
