title: شوربة الماش الأوزبكية
aliases: [ماش خوردا, ماشخوردة, Mashkhurda]
about: شوربة شتوية لا يدخلها الأرز حتى يتفتح الماش.
course: soup
serves: 6
minutes: {prep: 15, cook: 75}
picture: soup green
steps:
- do: نحمّر اللحم والبصل والجزر في الزيت 10 دقائق، ونضيف الطماطم في آخرها.
  add: [beef 300 g (مكعبات صغيرة), onion 1 (مفروم), carrot 1 (مكعبات صغيرة), vegetable-oil 3 tbsp, tomato 2 (مفرومة)]
  timer: 10
  skill: [brown]
  cue: يصير البصل ذهبيًا.
- do: نضيف الماش والماء ونغليه، ثم نطهوه بغطاء موارب على نار هادئة 45 دقيقة.
  add: [mung-bean 180 g, water 2.2 l]
  timer: 45
  skill: [simmer]
  cue: يتشقق وتُهرس الحبة بسهولة.
- do: نضيف الأرز والكمون والملح ونكمل 20 دقيقة، وننثر الكزبرة الخضراء.
  add: [short-grain-rice 90 g, cumin 1 tsp, salt 2.5 tsp, cilantro 0.5]
  timer: 20
  cue: يطرى الأرز.
