title: ترمس الكورنيش
aliases: [ترمس بالكمون والليمون, ترمس مصري, Egyptian Termis]
about: تسلية العيد وشم النسيم، يُباع في قراطيس على عربات تزينها القلل. قد يتحسس منه من لديه حساسية من الفول السوداني.
course: side
labels: [eid]
serves: 8
minutes: {prep: 10, cook: 60, wait: 5040}
picture: beans yellow
steps:
- do: ننقع الترمس في ماء وفير 12 ساعة.
  add: [dried-lupin 400 g (من الصنف الحلو)]
  wait: 720
  skill: [soak]
- do: نغليه في ماء جديد 60 دقيقة، ونزيد الماء كلما نقص، ثم نصفيه.
  timer: 60
  skill: [boil]
  cue: ناضج من الداخل وتنزلق قشرته.
- do: ننقعه في الثلاجة 3 أيام ونغيّر ماءه صباحًا وظهرًا ومساءً. لا نأكله وفيه أي مرارة، بل نطيل النقع حتى تزول.
  wait: 4320
- do: نصفيه ونتبّله بالملح والكمون والشطة وعصير الليمون.
  add: [salt 2 tsp, cumin 2 tsp, chili-powder 0.5 tsp optional, lemon-juice 3 tbsp]
