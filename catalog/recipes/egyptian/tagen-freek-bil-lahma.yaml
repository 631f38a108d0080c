title: طاجن فريك صعيدي
aliases: [برام فريك باللحمة, Saidi Freekeh Tagen]
about: قمح أخضر مشوي من حقول الصعيد، يُخبز في البرام مع اللحم ومرقه.
course: main
serves: 5
minutes: {prep: 15, cook: 120, wait: 30}
equipment: [فرن, برام]
picture: tagine brown
steps:
- do: ننقّي الفريك ونغسله، وننقعه 30 دقيقة.
  add: [freekeh 2 cup]
  wait: 30
  skill: [soak]
- do: نحمّر اللحم والبصل في السمن 12 دقيقة.
  add: [stewing-beef 600 g, onion 2 (مفروم), ghee 3 tbsp or vegetable-oil]
  timer: 12
  skill: [brown]
  cue: يصير البصل ذهبيًا غامقًا.
- do: نضيف الماء ومعجون الطماطم والملح والبهارات، ونغطيه على نار هادئة 60 دقيقة.
  add: [water 5 cup, tomato-paste 1 tbsp, salt 2 tsp, black-pepper 1 tsp, cinnamon 0.5 tsp]
  timer: 60
  skill: [stew]
  cue: يلين اللحم.
- do: نضع الفريك المصفى في البرام ونصب عليه اللحم بمرقه، ونخبزه مغطى في فرن مسخّن مسبقًا على 190 درجة 45 دقيقة.
  timer: 45
  skill: [bake]
  cue: يتشرب المرق وتلين الحبة.
