title: كبة بالصينية
aliases: [صينية كبة, كبة بالفرن, Baked Kibbeh]
about: طبقتان من عجينة الكبة بينهما لحم وصنوبر، ويُنقش وجهها معيّنات قبل الخبز.
course: main
labels: [classic, guests]
serves: 6
minutes: {prep: 40, cook: 52, wait: 20}
equipment: [فرن, صينية قطرها 30 سم, محضّرة طعام]
picture: tray-bake brown diamond
steps:
- do: نحمّر اللحم والبصل في زيت الزيتون مع البهارات والملح والصنوبر 12 دقيقة.
  group: للحشوة
  add: [minced-lamb 400 g, onion 2 (مفروم), olive-oil 1 tbsp, seven-spice 1 tsp, salt 0.75 tsp, pine-nut 50 g optional]
  timer: 12
  skill: [brown]
  cue: لا أثر للون الوردي.
- do: نغسل البرغل ونتركه مع الماء 20 دقيقة.
  group: للعجينة
  add: [fine-bulgur 350 g, water 1 cup]
  wait: 20
  skill: [soak]
- do: نطحنه مع اللحم البقري النيء والبصل والبهارات والملح، وندعكه حتى يتماسك.
  add: [minced-beef 500 g (بلا دهن), onion 1, kibbeh-spice 2 tsp, salt 1.5 tsp]
  skill: [knead]
- do: ندهن صينية ببعض السمن ونمدّ نصف العجينة، ثم الحشوة، ثم بقية العجينة رقعًا نسوّيها بيد مبللة.
  add: [ghee 100 g or olive-oil]
  skill: [layer]
- do: نقطّعها معيّنات ونوزّع بقية السمن، ونخبزها في فرن مسخَّن إلى 200 درجة 40 دقيقة.
  timer: 40
  skill: [bake]
  cue: يحمرّ وجهها وتبتعد عن الحواف ويبلغ داخلها 74 درجة.
