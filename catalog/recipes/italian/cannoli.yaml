title: كانولي صقلي
aliases: [كانولي بالريكوتا, Cannoli]
about: أنابيب مقلية كانت حلوى الكرنفال في صقلية، ولا تُحشى إلا عند أكلها.
course: sweet
serves: 8
minutes: {prep: 65, cook: 20, wait: 60}
equipment: [أنابيب كانولي معدنية, نشّابة]
picture: fried-sweet brown finger
steps:
- do: نعجن الدقيق والسكر والكاكاو والزبدة والخل وعصير العنب عجينة قاسية ملساء، ونغطيها ساعة.
  group: للأنابيب
  add: [flour 250 g, sugar 25 g, cocoa 1 tsp, butter 30 g, grape-vinegar 1 tbsp, grape-juice 95 ml]
  wait: 60
  skill: [knead]
- do: نفردها بسمك 1 مم ونقطع دوائر قطرها 10 سم، ونلفها على الأنابيب ونلصق الطرف بالبياض.
  add: [egg-white 1 or water 1 tbsp]
  skill: [roll-dough, shape-dough]
- do: نقليها في زيت غزير حرارته 180 درجة دقيقتين، ونسحب الأنابيب حين تفتر.
  add: [vegetable-oil]
  timer: 2
  skill: [deep-fry]
  cue: تتحمر وتملؤها الفقاعات.
- do: نمرر الريكوتا من منخل ونخلطها بسكر البودرة وحبيبات الشوكولاتة.
  group: للحشوة
  add: [ricotta 600 g (مصفاة جيدًا), powdered-sugar 150 g, chocolate-chips 60 g optional]
- do: نحشوها من الطرفين عند التقديم، ونغمس الأطراف في الفستق الحلبي.
  add: [pistachio 40 g optional (مجروش)]
  skill: [stuff]
