title: شوربة الدجاج بالكريمة
aliases: [شوربة كريمة الدجاج, شوربة فراخ بالكريمة, Cream of Chicken Soup]
about: تُصنع من مرق الدجاج نفسه، ويعود إليها لحمه مفتتًا.
course: soup
labels: [classic, ramadan, kids]
serves: 5
minutes: {prep: 15, cook: 42}
picture: soup white
steps:
- do: نسلق الدجاج في الماء مع الغار والملح مغطى على نار هادئة 25 دقيقة، ثم نفتته ونصفي المرق.
  add: [chicken-breast 400 g, water 1.25 l, bay-leaf 1, salt 1.5 tsp]
  timer: 25
  cue: لا أثر للون الوردي.
- do: نذبّل البصل والجزر في الزبدة، ونضيف الدقيق ونقلّب، نحو 7 دقائق.
  add: [onion 1 (مفروم ناعمًا), carrot 1 (مكعبات صغيرة), butter 45 g or olive-oil, flour 40 g or rice-flour]
  timer: 7
  skill: [roux]
  cue: تزول رائحة الدقيق دون أن يسمرّ.
- do: نخفق فيها المرق تدريجيًا، ونضيف الدجاج والكريمة والفلفل الأبيض ونطبخها بهدوء 10 دقائق.
  add: [cooking-cream 200 ml or oat-cream or coconut-cream, white-pepper 0.25 tsp]
  timer: 10
  cue: تثخن ويلين الجزر.
