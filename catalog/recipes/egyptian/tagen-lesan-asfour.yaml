title: طاجن لسان عصفور باللحمة
aliases: [لسان عصفور في الفرن, Egyptian Orzo Tagen]
about: لسان عصفور محمّر يُكمل نضجه في الفخار مع مرق اللحم والطماطم.
course: main
serves: 4
minutes: {prep: 15, cook: 105}
equipment: [فرن, طاجن]
picture: tagine orange
steps:
- do: نحمّر اللحم والبصل في الزيت 10 دقائق.
  add: [stewing-beef 500 g (مكعبات صغيرة), onion 1 (مفروم), vegetable-oil 2 tbsp]
  timer: 10
  skill: [brown]
  cue: يتحمر اللحم.
- do: نضيف الطماطم والماء والملح والبهارات، ونغطيه على نار هادئة 65 دقيقة.
  add: [passata 1 cup, water 4 cup, salt 1.75 tsp, mixed-spice 1 tsp]
  timer: 65
  skill: [stew]
  cue: يلين اللحم ويبقى مرق وفير.
- do: نحمّر لسان العصفور في السمن 4 دقائق.
  add: [orzo 300 g, ghee 1 tbsp or vegetable-oil]
  timer: 4
  skill: [toast]
  cue: يصير ذهبيًا.
- do: نخلطه باللحم ومرقه في الطاجن، ونخبزه في فرن مسخّن مسبقًا على 190 درجة 22 دقيقة.
  timer: 22
  skill: [bake]
  cue: يلين ويبقى رطبًا.
