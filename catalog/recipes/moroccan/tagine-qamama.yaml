title: طاجين اللحم بالبصل المعسّل
aliases: [طاجين قماما, Qamama Tagine]
about: طبق فاسي قديم يُغمر لحمه ببصل معسّل ثم يُحمَّر وجهه في الفرن.
course: main
serves: 5
minutes: {prep: 25, cook: 165}
equipment: [فرن]
picture: tagine brown
steps:
- do: نطهو اللحم مع الزيت والبهارات والملح والماء في قدر مغطاة على نار هادئة 90 دقيقة.
  add: [lamb-shank 1.3 kg, vegetable-oil 4 tbsp, ground-ginger 2 tsp, saffron pinch, cinnamon-stick 1, black-pepper 0.5 tsp, salt 1.5 tsp, water 600 ml]
  timer: 90
  skill: [stew]
  cue: يطرى اللحم.
- do: ننقل اللحم إلى طبق فرن، ونطهو البصل في مرقه مكشوفًا على نار متوسطة 35 دقيقة.
  add: [onion 1.3 kg (شرائح)]
  timer: 35
  cue: يذوب البصل ويجف أغلب مائه.
- do: نضيف العسل والقرفة وعصير الليمون، ونحرّك على نار هادئة 15 دقيقة.
  add: [honey 5 tbsp, cinnamon 1.5 tsp, lemon-juice 1 tbsp]
  timer: 15
  skill: [caramelise-onions]
  cue: يصير البصل بنيًا لامعًا.
- do: نغطي اللحم بالبصل، وندخله فرنًا مسخَّنًا إلى 190 درجة 25 دقيقة.
  timer: 25
  skill: [roast]
  cue: تتحمر أطراف البصل.
