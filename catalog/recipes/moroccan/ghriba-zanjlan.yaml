title: غريبة الزنجلان
aliases: [غريبة السمسم المغربية, Moroccan Sesame Ghriba]
about: الزنجلان هو السمسم، يدخل مطحونًا في العجين ويغلّف وجهها حبًا.
course: sweet
serves: 10
minutes: {prep: 25, cook: 15}
equipment: [فرن, محضرة طعام]
picture: biscuits golden disc
steps:
- do: نطحن السمسم مع السكر والمستكة.
  add: [sesame 250 g (محمص), sugar 120 g, mastic pinch]
  skill: [blend]
- do: نضيف البيض والزيت والدقيق والبيكنج باودر، ونجمعها عجينة لينة.
  add: [egg 2, vegetable-oil 2 tbsp, flour 100 g, baking-powder 1 tsp]
- do: نكوّرها بيد مبللة وندحرجها في السمسم ونضغطها في صينية.
  add: [sesame 100 g]
  skill: [shape-balls]
- do: نخبزها في فرن مسخَّن إلى 175 درجة 15 دقيقة.
  timer: 15
  skill: [bake]
  cue: تتشقق وتذهّب.
