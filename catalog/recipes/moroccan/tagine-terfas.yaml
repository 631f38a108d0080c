title: طاجين الترفاس
aliases: [اللحم بالترفاس, طاجين الكمأة, Desert Truffle Tagine]
about: الترفاس كمأة تُجمع بعد المطر في غابة المعمورة وسهوب الشرق، وتُطبخ بتوابل قليلة.
course: main
serves: 4
minutes: {prep: 30, cook: 125}
picture: tagine brown
steps:
- do: نفرك الكمأة بفرشاة تحت الصنبور حتى يزول رملها، ونقشّرها ونشطر الكبيرة منها.
  add: [desert-truffle 600 g]
- do: نقلّب اللحم مع البصل والثوم وزيت الزيتون والبهارات والملح على نار متوسطة 10 دقائق.
  add: [bone-in-lamb 900 g, onion 1 (مفروم), garlic 3, olive-oil 4 tbsp, ground-ginger 1 tsp, saffron pinch, black-pepper 0.5 tsp, salt 1.25 tsp]
  timer: 10
  skill: [brown]
  cue: يتحمر اللحم قليلًا.
- do: نضيف الماء، ونطهو تحت الغطاء على نار هادئة 80 دقيقة.
  add: [water 650 ml]
  timer: 80
  skill: [stew]
  cue: يطرى اللحم.
- do: نضيف الكمأة والبقدونس، ونطهو بغطاء موارب 35 دقيقة.
  add: [parsley 0.25 (مفروم)]
  timer: 35
  cue: تلين الكمأة ويثخن المرق.
