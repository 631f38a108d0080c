title: بولفاف
aliases: [الزنان, قطبان الكبدة بالشحم, Boulfaf]
about: أول ما يُشوى صباح عيد الأضحى في المغرب، مكعبات كبد ملفوفة في شحم المنديل.
course: main
labels: [eid]
serves: 4
minutes: {prep: 30, cook: 16}
equipment: [شواية فحم, أسياخ]
picture: skewers brown
steps:
- do: نشوي الكبدة شرائح سميكة على جمر متوسط 3 دقائق لكل وجه.
  add: [liver 600 g (كبدة غنم)]
  timer: 3
  skill: [grill]
  cue: يتماسك ظاهرها.
- do: نقطعها مكعبات ونتبّلها بالكمون والبابريكا والملح.
  add: [cumin 2 tsp, paprika 2 tsp, salt 1 tsp]
- do: نقطع المنديل شرائط، ونلف كل مكعب بشريط ونشكّه في السيخ.
  add: [caul-fat 200 g]
  skill: [skewer]
- do: نشوي الأسياخ 10 دقائق مع تقليبها وإبعادها عن اللهب.
  timer: 10
  skill: [grill]
  cue: يذهّب الشحم وتنضج الكبدة من الداخل.
