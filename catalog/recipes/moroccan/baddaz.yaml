title: بدّاز بالسمك
aliases: [باداز, كسكس الذرة, Baddaz Corn Couscous]
about: كسكس من سميد الذرة تشتهر به الصويرة ودكالة، ويُطبخ على الساحل بالسمك واللفت.
course: main
serves: 5
minutes: {prep: 45, cook: 95}
equipment: [كسكاس]
picture: couscous yellow
steps:
- do: نقلّب البصل والطماطم في قدر الكسكاس مع زيت الزيتون والبهارات والملح 10 دقائق، ثم نصب الماء.
  add: [onion 2 (شرائح), tomato 3 (مبشورة), olive-oil 5 tbsp, turmeric 1 tsp, ground-ginger 2 tsp, paprika 2 tsp, salt 2.5 tsp, water 2 l]
  timer: 10
  skill: [saute]
  cue: يذبل البصل.
- do: نفرك جريش الذرة بزيت الزيتون والماء، ونفوّره فوق المرق الغالي 30 دقيقة.
  add: [corn-grit 600 g (ناعم), olive-oil 2 tbsp, water 300 ml]
  timer: 30
  skill: [steam-couscous]
  cue: ينفذ البخار منه.
- do: نضيف الجزر واللفت إلى المرق، ونرش الجريش بالماء والملح ونفككه ونفوّره 30 دقيقة.
  add: [carrot 4 (مشقوق طولًا), turnip 4 (أنصاف مقشرة), water 400 ml, salt 1 tsp]
  timer: 30
  cue: تنتفخ الحبات.
- do: نضيف القرع والسمك إلى المرق، ونرش الجريش بالماء ونفوّره 25 دقيقة.
  add: [pumpkin 400 g (قطع كبيرة), eel 900 g (شرائح سميكة من جهة الرأس), water 300 ml]
  timer: 25
  cue: يطرى الجريش وينفصل السمك عن شوكه.
- do: نصفّي المرق من الشوك ونسقي به البدّاز، ونضع فوقه السمك والخضر.
