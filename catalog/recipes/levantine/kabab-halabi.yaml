title: كباب حلبي
aliases: [كباب مشوي حلبي, Kabab Halabi]
about: كباب يعتمد على لحم الغنم وليّته، ولا يُتبَّل إلا بالقليل.
course: main
labels: [guests]
serves: 4
minutes: {prep: 25, cook: 10, wait: 60}
equipment: [شواية, أسياخ عريضة]
picture: skewers brown finger
steps:
- do: ندعك اللحم مع اللية والفلفل الحلبي والبهار الحلو والملح حتى يتماسك، ونبرّده ساعة.
  add: [minced-lamb 700 g, tail-fat 120 g (مفرومة), aleppo-pepper 2 tsp, allspice 0.5 tsp, salt 1.5 tsp]
  wait: 60
- do: نلفّه على الأسياخ بيد مبللة ونحزّزه بالإبهام.
  skill: [skewer]
- do: نشويه مع الطماطم على جمر متوهج 10 دقائق مع التقليب.
  add: [tomato 4]
  timer: 10
  skill: [grill]
  cue: يتحمر ولا أثر للون الوردي.
- do: نقدّمه على فرشة من البصل والبقدونس والسماق.
  add: [onion 1 (شرائح), parsley 0.5, sumac 2 tsp]
  skill: [chop]
