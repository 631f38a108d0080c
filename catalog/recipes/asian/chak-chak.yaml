title: تشاك تشاك
aliases: [شاك شاك, حلوى العسل التترية, Chak-Chak]
about: تل من عيدان مقلية يمسكها العسل، يُقدم في أعراس التتر وآسيا الوسطى.
course: sweet
serves: 8
minutes: {prep: 45, cook: 18, wait: 150}
equipment: [ميزان حرارة]
picture: fried-sweet golden threads
steps:
- do: نعجن الدقيق والبيض والملح ونغطي العجين 30 دقيقة.
  add: [flour 270 g, egg 3, salt 0.25 tsp]
  wait: 30
  skill: [knead]
- do: نفرده بسماكة 2 مم ونقطعه عيدانًا قصيرة.
  skill: [roll-dough]
- do: نقليها حفنات في الزيت على 180 درجة دقيقة لكل دفعة.
  add: [vegetable-oil (للقلي)]
  timer: 1
  skill: [deep-fry]
  cue: تنتفخ وتصفرّ.
- do: نغلي العسل والسكر نحو 5 دقائق حتى 118 درجة.
  add: [honey 180 g, sugar 90 g]
  timer: 5
  skill: [sugar-stages]
  cue: تصير نقطة منه كرة لينة في ماء بارد.
- do: نقلّب فيه العيدان، وحين تفتر نكوّمها بيد مبللة ونتركها ساعتين.
  wait: 120
