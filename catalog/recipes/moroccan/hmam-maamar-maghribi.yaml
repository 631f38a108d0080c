title: الحمام المعمّر بالكسكس واللوز
aliases: [فراخ معمرة, حمام محشي مغربي, Moroccan Stuffed Pigeon]
about: من أطباق فاس الاحتفالية، حشوته كسكس حلو بالزبيب ومرقه معسّل بالزعفران.
course: main
serves: 4
minutes: {prep: 45, cook: 105}
equipment: [كسكاس]
picture: roast brown
steps:
- do: نبلل الكسكس بالماء ونفركه، ونفوّره في الكسكاس فوق ماء يغلي 15 دقيقة.
  group: للحشوة
  add: [couscous 150 g, water 150 ml]
  timer: 15
  skill: [steam-couscous]
  cue: ينفذ البخار من بين الحبات.
- do: نخلطه بالزبدة والزبيب واللوز والقرفة.
  add: [butter 30 g or olive-oil 2 tbsp, raisin 60 g, almond 60 g optional (محمص مجروش), cinnamon 1 tsp]
- do: نحشو الحمام دون ضغط ونخيط فتحاته بالخيط. نحفظ ما فاض من الحشوة في الثلاجة، ونفوّره عند التقديم ليوضع حوله.
  group: للحمام
  add: [pigeon 4, twine]
  skill: [stuff-whole]
- do: نقلّب الحمام مع البصل والزيت والبهارات والملح على نار متوسطة 10 دقائق.
  add: [onion 2 (مبشور), vegetable-oil 4 tbsp, ground-ginger 1 tsp, ras-el-hanout 1 tsp, saffron pinch, salt 1.25 tsp]
  timer: 10
  cue: يتحمر جلده.
- do: نضيف الماء ونطهو تحت الغطاء على نار هادئة 65 دقيقة.
  add: [water 450 ml]
  timer: 65
  skill: [braise]
  cue: يطرى الفخذ ويبلغ وسط الحشوة 74 درجة.
- do: نضيف العسل ونقلّب الحمام في مرقه مكشوفًا 15 دقيقة، ثم ننزع الخيط.
  add: [honey 2 tbsp]
  timer: 15
  cue: يلمع الحمام ويثخن المرق.
