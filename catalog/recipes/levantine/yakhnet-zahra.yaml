title: يخنة الزهرة
aliases: [منزلة زهرة, يخنة قرنبيط بالكزبرة, Yakhnet Arnabeet]
about: قرنبيط محمر يُنزل على مرق اللحم في آخر الطبخ حتى لا يتفتت.
course: main
serves: 5
minutes: {prep: 15, cook: 95}
equipment: [فرن]
picture: stew golden
steps:
- do: نحمّر اللحم في الزيت، ثم نضيف الماء والبهارات ونطهوه مغطى على نار هادئة 70 دقيقة.
  add: [lamb 500 g (مكعبات), vegetable-oil 1 tbsp, water 1 l, allspice 1 tsp]
  timer: 70
  skill: [brown, simmer]
  cue: يطرى اللحم.
- do: في أثناء ذلك نقلّب زهرات القرنبيط بالزيت، ونشويها في فرن مسخَّن إلى 220 درجة 25 دقيقة.
  add: [cauliflower 1 kg, vegetable-oil 3 tbsp]
  timer: 25
  skill: [roast]
  cue: تتحمر أطرافها.
- do: نقلّب الثوم والكزبرة في الزيت دقيقة.
  add: [garlic 6 (مهروس), cilantro 1 (مفرومة), vegetable-oil 1 tbsp]
  timer: 1
  skill: [tasha]
  cue: تفوح الرائحة.
- do: نضيفهما مع القرنبيط والكمون والملح إلى اللحم ونطهو 12 دقيقة، ثم نضيف عصير الليمون.
  add: [cumin 1 tsp, salt 1.75 tsp, lemon-juice 3 tbsp]
  timer: 12
  skill: [stew]
  cue: تطرى السيقان.
