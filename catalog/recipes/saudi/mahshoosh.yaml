title: محشوش
aliases: [محشوش جيزاني, حميس الأضحى, Mahshoosh]
about: لحم يُطهى في شحمه، وكان أهل جازان يحفظون به الأضحية قبل الثلاجات.
course: main
labels: [eid]
serves: 8
minutes: {prep: 25, cook: 85}
picture: saute brown
steps:
- do: نذيب اللية على نار هادئة 25 دقيقة.
  add: [tail-fat 350 g (مكعبات صغيرة)]
  timer: 25
  skill: [melt]
  cue: يسيل دهنها وتصفر القطع.
- do: نضيف اللحم ونطهوه مكشوفًا على نار متوسطة 50 دقيقة مع التقليب.
  add: [lamb 1.3 kg (مكعبات صغيرة)]
  timer: 50
  skill: [brown]
  cue: يتبخر ماؤه ويتحمر.
- do: نضيف البهارات والملح ونقلب 8 دقائق، ونحفظ ما يبقى منه في الثلاجة.
  add: [cinnamon 1.5 tsp, ground-cardamom 1 tsp, black-pepper 1 tsp, salt 2.5 tsp]
  timer: 8
  cue: يصير بنيًا ويصفو دهنه.
