title: رافيولي بالسبانخ والريكوتا
aliases: [رافيولي, رافيولي بالجبن, Spinach and Ricotta Ravioli]
about: وسائد عجين تُقدم بالزبدة والمريمية كي لا تطغى الصلصة على حشوتها.
course: main
serves: 4
minutes: {prep: 70, cook: 20, wait: 30}
equipment: [نشّابة أو آلة باستا]
picture: dumplings yellow square
steps:
- do: نعجن الدقيق والبيض حتى تنعم العجينة، ونغطيها 30 دقيقة.
  group: للعجين
  add: [flour 300 g, egg 3]
  wait: 30
  skill: [knead]
- do: نذبّل السبانخ في قدر مغطى 4 دقائق، ونعصرها جيدًا ونفرمها، ثم نخلطها بالريكوتا والبارميزان وجوزة الطيب والملح.
  group: للحشوة
  add: [spinach 300 g, ricotta 250 g (مصفاة), parmesan 50 g, nutmeg pinch, salt 0.5 tsp]
  timer: 4
  cue: الحشوة جافة تحفظ شكلها.
- do: نفرد العجين شرائط بسمك 1 مم، ونوزع الحشوة أكوامًا بينها 4 سم. نغطيها بشريط آخر ونطرد الهواء ونضغط، ثم نقطع مربعات.
  skill: [fresh-pasta, seal-pastry]
- do: نسلقها في ماء مملح يغلي بهدوء 4 دقائق.
  group: للطهي
  add: [water, salt]
  timer: 4
  skill: [boil-pasta]
  cue: تطفو وتلين حوافها.
- do: نذيب الزبدة مع المريمية على نار متوسطة 3 دقائق، ونقلّب فيها الرافيولي برفق.
  add: [butter 70 g, fresh-sage 8]
  timer: 3
  skill: [melt]
  cue: ترغي الزبدة وتقرمش الأوراق.
