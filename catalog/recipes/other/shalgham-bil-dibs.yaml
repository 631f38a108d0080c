title: شلغم بالدبس
aliases: [مايع, شلغم مسلوق, Shalgham]
about: لفت مسلوق بدبس التمر تبيعه العربات في ليالي الشتاء العراقية.
course: side
serves: 4
minutes: {prep: 10, cook: 75}
picture: vegetables brown
steps:
- do: نفرك اللفت جيدًا ونقطع طرفيه، ونشطر الكبير منه.
  add: [turnip 1 kg]
- do: نضعه مع الماء ودبس التمر، ونغطيه على نار هادئة 60 دقيقة.
  add: [water 1 l, date-molasses 5 tbsp]
  timer: 60
  skill: [simmer]
  cue: يلين حتى قلبه.
- do: نكشف القدر ونغليه 15 دقيقة، ثم نقدّمه ساخنًا مع الملح.
  add: [salt 0.5 tsp]
  timer: 15
  cue: يقل الماء ويصير اللفت بنيًا.
