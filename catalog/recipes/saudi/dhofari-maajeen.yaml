title: معجين ظفاري
aliases: [معجين, لحم معجين, Dhofari Maajeen]
about: شرائح لحم تُجفف قليلًا ثم تُطهى في الشحم، وهي زاد العيد في ظفار.
course: main
serves: 6
minutes: {prep: 30, cook: 120}
equipment: [فرن]
picture: saute dark
steps:
- do: نقطع اللحم شرائط رفيعة ونملّحه، ونجففه على شبك في فرن مسخَّن إلى 110 درجات 60 دقيقة.
  add: [beef 1.2 kg, salt 2 tsp]
  timer: 60
  skill: [bake]
  cue: يجف سطحه وينكمش.
- do: نذيب الدهن على نار هادئة 15 دقيقة.
  add: [tallow 200 g]
  timer: 15
  skill: [melt]
  cue: يصفو.
- do: نقطع اللحم قطعًا صغيرة ونطهوه في الدهن مكشوفًا على نار هادئة 45 دقيقة، ونحفظ ما يبقى في الثلاجة.
  timer: 45
  skill: [brown]
  cue: يصير بنيًا غامقًا.
