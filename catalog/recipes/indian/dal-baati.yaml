title: دال باتي
aliases: [دال باتي راجستاني, Dal Baati]
about: كرات قمح صلبة كانت تُخبز في الجمر في راجستان، تُكسر وتُغمر بالسمن والعدس.
course: main
serves: 4
minutes: {prep: 35, cook: 65, wait: 60}
equipment: [فرن]
picture: buns golden ball
steps:
- do: ننقع عدس التور والحمص المجروش والماش ساعة ونصفيها.
  group: للدال
  add: [toor-dal 80 g, chana-dal 60 g, moong-dal 80 g]
  wait: 60
  skill: [soak]
- do: نسلقها في الماء مع الكركم والملح بغطاء موارب على نار هادئة 50 دقيقة، ونزيد ماء ساخنًا إن جفت.
  add: [water 1.2 l, turmeric 0.5 tsp, salt 1.25 tsp]
  timer: 50
  skill: [simmer]
  cue: تُهرس الحبة بسهولة.
- do: نفرك الدقيق والسميد والنانخة والملح بنصف السمن، ونعجن بالماء عجينة قاسية، ونشكّلها كرات بحجم الليمونة.
  group: للباتي
  add: [whole-wheat-flour 300 g, semolina 60 g, ajwain 0.5 tsp, salt 0.75 tsp, ghee 140 g, water 150 ml]
  skill: [rub-in, knead]
- do: نخبزها في فرن محمّى على 200 درجة 35 دقيقة ونقلبها مرة.
  timer: 35
  skill: [bake]
  cue: تتشقق وتصير ذهبية جافة القلب.
- do: نقلي الكمون والثوم في قليل من السمن، ثم الطماطم والشطة، ويستغرق ذلك كله 7 دقائق، ونخلطها بالدال.
  group: للطشة
  add: [cumin-seed 1 tsp, garlic 4, tomato 2 (مفرومة), chili-powder 1 tsp]
  timer: 7
  skill: [tasha]
  cue: تذوب الطماطم.
- do: نكسر الكرات ساخنة ونسقيها باقي السمن، ونغرف عليها الدال.
