title: صينية خضار بالفرن
aliases: [صينية خضار مشكلة, صينية خضار بدون لحم, تورلي قرديحي, Baked Vegetable Tray]
about: خضار البيت تتحمر في الفرن ثم تُسقى بصلصة الثوم والطماطم، وتؤكل مع الأرز أو الخبز.
course: main
serves: 4
minutes: {prep: 20, cook: 55}
equipment: [فرن, صينية واسعة]
picture: vegetables red
steps:
- do: نقلّب البطاطس والجزر والبصل بالزيت والملح في الصينية، ونشويها في فرن مسخّن على 210 درجات 15 دقيقة.
  add: [potato 3 (مكعبات), carrot 2 (حلقات رفيعة), onion 1 (أجنحة), olive-oil 2 tbsp, salt 0.5 tsp]
  timer: 15
  skill: [roast]
  cue: تبدأ أطرافها تلين.
- do: نضيف الكوسا والباذنجان والفلفل الرومي وباقي الزيت، ونقلّب ونعيدها 20 دقيقة.
  add: [zucchini 2 (حلقات سميكة), eggplant 300 g (مكعبات), bell-pepper 1 (مربعات), olive-oil 2 tbsp]
  timer: 20
  skill: [roast]
  cue: تتحمر الحواف.
- do: نخلط معجون الطماطم بالماء والثوم والبهارات والملح، ونصبه على الخضار.
  add: [tomato-paste 3 tbsp, water 300 ml (ساخن), garlic 4 (مهروس), seven-spice 1 tsp, salt 0.75 tsp]
- do: نكمل خبزها 20 دقيقة.
  timer: 20
  skill: [bake]
  cue: تدخل الشوكة في البطاطس بسهولة وتثخن الصلصة.
