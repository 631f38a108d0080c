title: طاجين اللحم بالشريحة والجوز
aliases: [طاجين التين المجفف, اللحم بالشريحة والكركاع, Tagine with Figs and Walnuts]
about: الشريحة تين مجفف تشتهر به تاونات، يُعسَّل وتُزيَّن كل حبة منه بنصف جوزة.
course: main
serves: 5
minutes: {prep: 20, cook: 150, wait: 30}
picture: tagine brown
steps:
- do: ننقع التين في الماء الدافئ 30 دقيقة.
  add: [dried-fig 350 g, water 300 ml]
  wait: 30
  skill: [soak]
- do: نقلّب اللحم مع البصل والثوم وزيت الزيتون والبهارات والملح على نار متوسطة 10 دقائق.
  add: [beef-shank 1 kg, onion 2 (مفروم), garlic 2, olive-oil 4 tbsp, ground-ginger 1.5 tsp, ras-el-hanout 1 tsp, saffron pinch, salt 1.25 tsp]
  timer: 10
  skill: [brown]
  cue: يتحمر اللحم.
- do: نضيف الماء ونطهو تحت الغطاء على نار هادئة ساعتين، ونكشف القدر في آخرهما.
  add: [water 750 ml]
  timer: 120
  skill: [stew]
  cue: يتفكك اللحم بالشوكة ويثخن مرقه.
- do: نطهو التين بماء نقعه مع العسل والقرفة على نار هادئة 20 دقيقة.
  add: [honey 2 tbsp, cinnamon 1 tsp]
  timer: 20
  cue: يطرى التين ويثخن شرابه.
- do: نشق حبات التين ونضع فيها الجوز، ونرصّها فوق اللحم.
  add: [walnut 70 g optional (أنصاف)]
