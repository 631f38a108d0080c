title: باجلا
aliases: [باجلة, باجيلا, Bajella]
about: فول عريض يُسلق بقشره ويُرش بالزعتر، ويُباع مع النخي في الفرجان.
course: breakfast
serves: 6
minutes: {prep: 5, cook: 110, wait: 720}
picture: beans brown
steps:
- do: ننقع الفول في ماء وفير 12 ساعة ونصفيه.
  add: [fava-bean 450 g (حب عريض), water]
  wait: 720
  skill: [soak]
- do: نغليه في الماء بقوة 10 دقائق.
  add: [water 2.25 l]
  timer: 10
  skill: [boil]
  cue: تعلوه رغوة نرفعها.
- do: نضيف اللومي والثوم ونطهوه مغطى على نار هادئة 100 دقيقة.
  add: [dried-lime 2, garlic 3]
  timer: 100
  skill: [simmer]
  cue: تُهرس الحبة بسهولة.
- do: نضيف الملح، ونقدمه بالزعتر والشطة والليمون.
  add: [salt 2 tsp, dried-thyme 2 tsp, chili-powder 0.5 tsp, lemon 1]
