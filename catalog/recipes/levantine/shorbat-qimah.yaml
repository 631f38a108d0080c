title: شوربة القيمة
aliases: [شوربة الكفتة بالأرز, شوربة أيمة, شوربة كرات اللحم, Shorbet Qima]
about: حساء لبناني بكرات لحم صغيرة وأرز وطماطم، تغلب عليه القرفة.
course: soup
serves: 5
minutes: {prep: 20, cook: 35}
picture: soup red ball
steps:
- do: نخلط اللحم بالبهار الحلو والملح، ونكوّره بحجم البندقة.
  add: [minced-beef 350 g, allspice 0.5 tsp, salt 0.5 tsp]
  skill: [shape-balls]
- do: نحمّر الكرات في الزيت 6 دقائق.
  add: [vegetable-oil 1 tbsp]
  timer: 6
  skill: [brown]
  cue: تتماسك وتتحمر.
- do: نضيف الماء ومعجون الطماطم والأرز والقرفة والملح، ونطهو 25 دقيقة.
  add: [water 1.75 l, tomato-paste 3 tbsp, short-grain-rice 70 g, cinnamon-stick 1, salt 1.5 tsp]
  timer: 25
  skill: [simmer]
  cue: ينضج الأرز ولا أثر للون الوردي.
- do: ننثر البقدونس عند التقديم.
  add: [parsley 0.5 (مفروم)]
