title: الدجاج بمطيشة المعسلة
aliases: [دجاج بالطماطم المعسلة, Chicken with Sweet Tomato Jam]
about: ينضج الدجاج في ماء الطماطم وحده، ثم تُعقد الطماطم بالعسل والقرفة كالمربى.
course: main
serves: 4
minutes: {prep: 25, cook: 90}
picture: tagine red
steps:
- do: نقلّب الدجاج مع البصل والزيت والبهارات والملح على نار متوسطة 10 دقائق.
  add: [chicken-pieces 1.2 kg, onion 1 (مبشور), vegetable-oil 4 tbsp, ground-ginger 1 tsp, saffron pinch, black-pepper 0.5 tsp, salt 1.25 tsp]
  timer: 10
  skill: [brown]
  cue: يصفرّ الجلد.
- do: نضيف الطماطم، ونغطي القدر على نار هادئة 40 دقيقة.
  add: [tomato 1.5 kg (مقشرة ومفرومة بلا بذور)]
  timer: 40
  skill: [simmer]
  cue: ينضج الدجاج وتخرج منه عصارة صافية.
- do: نرفع الدجاج، ونطهو الطماطم مكشوفة على نار متوسطة 30 دقيقة مع التحريك.
  timer: 30
  skill: [reduce]
  cue: يجف ماؤها ويظهر الزيت.
- do: نضيف العسل والقرفة ونعيد الدجاج، ونقلّبه على نار هادئة 10 دقائق ثم نرش السمسم.
  add: [honey 3 tbsp, cinnamon 1.5 tsp, sesame 1 tbsp optional (محمص)]
  timer: 10
  cue: تلمع الصلصة ويسخن الدجاج.
