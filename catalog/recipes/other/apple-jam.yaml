title: مربى التفاح
aliases: [مربة تفاح, مربى التفاح بالقرفة, كونفيتير التفاح, Apple Jam]
about: تفاح مبشور يُعقد مع القرفة، للفطور ولحشو الفطائر.
course: sauce
serves: 24
minutes: {prep: 20, cook: 40}
equipment: [برطمان معقم]
picture: sauce golden
steps:
- do: نقشر التفاح ونبشره خشنًا فوق عصير الليمون كي لا يسمرّ.
  add: [apple 1 kg, lemon-juice 4 tbsp]
  skill: [grate]
- do: نطهوه مغطى مع الماء وعود القرفة على نار متوسطة 10 دقائق.
  add: [water 200 ml, cinnamon-stick 1]
  timer: 10
  skill: [simmer]
  cue: يطرى تمامًا.
- do: نضيف السكر ونكمل دون غطاء على نار هادئة 30 دقيقة، ونقلّب كثيرًا في آخرها.
  add: [sugar 550 g]
  timer: 30
  skill: [jam]
  cue: يصير شفافًا وتكشف الملعقة قاع القدر.
- do: نخرج القرفة ونملأ البرطمان، وحين يبرد نحفظه في الثلاجة حتى شهر.
