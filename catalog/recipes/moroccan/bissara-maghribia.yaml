title: البيصارة المغربية
aliases: [بيصارة الفول, تالخشا, Moroccan Bissara]
about: فطور الشتاء في جبال الشمال، فول يابس مطحون يعلوه زيت الزيتون والكمون.
course: soup
labels: [classic]
serves: 4
minutes: {prep: 10, cook: 65, wait: 480}
equipment: [خلاط]
picture: soup cream
steps:
- do: ننقع الفول في ماء وفير 8 ساعات ثم نشطفه.
  add: [split-fava-bean 350 g, water]
  wait: 480
  skill: [soak]
- do: نغليه مع الثوم والماء ونزيل رغوته، ثم نطهوه بغطاء موارب على نار هادئة 60 دقيقة.
  add: [garlic 5, water 1.4 l]
  timer: 60
  skill: [skim, simmer]
  cue: تُهرس الحبة بسهولة.
- do: نطحنه بمائه مع الملح والكمون، ونعيده إلى نار هادئة 5 دقائق.
  add: [salt 1.5 tsp, cumin 1 tsp]
  timer: 5
  skill: [blend]
  cue: يصير أملس ينسكب من المغرفة.
- do: نقدمه وعليه زيت الزيتون والبابريكا والكمون.
  add: [olive-oil 5 tbsp, paprika 1 tsp, cumin 1 tsp]
