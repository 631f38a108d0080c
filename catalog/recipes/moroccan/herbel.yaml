title: هربل
aliases: [هربل العيد, حساء القمح بالحليب, Herbel]
about: فطور صباح عيد الفطر في مراكش والدار البيضاء، قمح مقشور يُطهى حتى يتفتح ثم يُسقى بالحليب.
course: breakfast
labels: [eid]
serves: 6
minutes: {prep: 10, cook: 140, wait: 480}
picture: porridge white
steps:
- do: نغسل القمح وننقعه في ماء وفير 8 ساعات ثم نصفيه.
  add: [wheat 300 g (مقشور), water]
  wait: 480
  skill: [soak]
- do: نطهوه مع الماء والملح مغطى على نار هادئة ساعتين.
  add: [water 1.8 l, salt 1 tsp]
  timer: 120
  skill: [simmer]
  cue: تتفتح الحبات وتطرى.
- do: نضيف الحليب ونحرّك على نار هادئة 20 دقيقة.
  add: [milk 900 ml or oat-milk]
  timer: 20
  cue: يصير قوامه كثيفًا.
- do: نعطّره بماء الزهر، ونقدمه بالزبدة والعسل.
  add: [orange-blossom-water 1 tbsp, butter 40 g optional, honey 4 tbsp]
