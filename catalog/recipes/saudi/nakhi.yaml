title: نخي
aliases: [دنقو, دنجو, نخي مسلوق, Nakhi, Dango]
about: حمص مسلوق يُقدَّم بمائه حارًا في غبقات رمضان وأيام العيد.
course: side
serves: 6
minutes: {prep: 5, cook: 85, wait: 600}
picture: beans yellow
steps:
- do: ننقع الحمص في ماء وفير 10 ساعات ونصفيه.
  add: [chickpea 400 g]
  wait: 600
  skill: [soak]
- do: نغليه في الماء مع الفلفل المجفف واللومي ونرفع الرغوة، ثم نطهوه مغطى على نار هادئة 80 دقيقة.
  add: [water 2 l, dried-chili 2, dried-lime 1]
  timer: 80
  skill: [boil, skim]
  cue: تُهرس الحبة بسهولة.
- do: نضيف الملح والكمون ونغرفه مع بعض مائه، ونعصر الليمون.
  add: [salt 2 tsp, cumin 1 tsp, lemon 1]
