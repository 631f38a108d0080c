title: أنيولوتي باللحم
aliases: [رافيولي باللحم, Agnolotti del Plin]
about: من بيمونتي، وكلمة بلين تعني القرصة التي تُغلق بها كل حبة.
course: main
serves: 6
minutes: {prep: 90, cook: 115, wait: 30}
equipment: [آلة باستا, مفرمة]
picture: dumplings golden square
steps:
- do: نحمّر اللحم والبصل والجزر في زيت الزيتون على نار عالية 10 دقائق.
  group: للحشوة
  add: [stewing-beef 500 g, onion 1 (مقطع), carrot 1 (مقطع), olive-oil 3 tbsp]
  timer: 10
  skill: [brown]
  cue: يتحمر اللحم.
- do: نضيف المرق وإكليل الجبل والملح، ونطهو مغطى على نار هادئة 90 دقيقة، ونضيف السبانخ في آخرها.
  add: [meat-stock 500 ml, fresh-rosemary 1, salt 1 tsp, spinach 150 g]
  timer: 90
  skill: [braise]
  cue: يتفتت اللحم.
- do: نصفي العصارة ونحتفظ بها، ونرمي عود إكليل الجبل، ونفرم الباقي بعد أن يبرد مع البارميزان.
  add: [parmesan 70 g optional]
- do: نعجن الدقيق والبيض حتى تنعم العجينة، ونغطيها 30 دقيقة.
  group: للعجين
  add: [flour 400 g, egg 4]
  wait: 30
  skill: [knead]
- do: نفردها شرائط رقيقة ونصفّ عليها حشوات بحجم البندقة. نطوي الحافة فوقها ونقرص بين كل حشوتين، ثم نقطع عند القرصات.
  skill: [fresh-pasta, seal-pastry]
- do: نسلقها في ماء مغلي مملح 3 دقائق، ونقلّبها في العصارة الساخنة مع الزبدة.
  group: للطهي
  add: [water, salt, butter 30 g optional]
  timer: 3
  skill: [boil-pasta]
  cue: تطفو وتلين.
