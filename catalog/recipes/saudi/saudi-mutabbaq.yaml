title: مطبق باللحم
aliases: [مطبق, مطبق مالح, مطبق حجازي, Mutabbaq]
about: عجينة تُمط حتى تشف وتُطوى على اللحم والكراث والبيض، من أكلات شوارع مكة وجدة.
course: main
labels: [classic, ramadan]
serves: 4
minutes: {prep: 45, cook: 40, wait: 120}
equipment: [صاج]
picture: turnovers golden square
steps:
- do: نعجن الدقيق والملح والماء حتى تنعم العجينة، ونقسمها كرات بحجم الليمونة الكبيرة.
  group: للعجين
  add: [flour 375 g, salt 1 tsp, water 230 ml]
  skill: [knead]
- do: نغمر الكرات بالزيت ونغطيها ساعتين.
  add: [vegetable-oil 5 tbsp]
  wait: 120
- do: نقلّب اللحم والبصل والبهارات والملح على نار عالية 10 دقائق.
  group: للحشوة
  add: [minced-lamb 350 g, onion 1 (مفروم), black-pepper 0.5 tsp, cumin 1 tsp, salt 1 tsp]
  timer: 10
  skill: [brown]
  cue: يجف ولا أثر للون الوردي.
- do: حين يبرد نخلطه بالكراث والطماطم والبيض.
  add: [baladi-leek 200 g (مفروم), tomato 1 (مفرومة), egg 4]
- do: نمط كل كرة على سطح مدهون بزيت الكرات حتى تشف، ونضع الحشوة في وسطها ونطوي الأطراف مربعًا.
  skill: [stretch-dough, seal-pastry]
- do: نحمّره على صاج مدهون بباقي الزيت على نار متوسطة 4 دقائق لكل وجه، ونقطعه ونقدمه مع الليمون.
  add: [lemon 1 optional]
  timer: 4
  skill: [griddle]
  cue: يقرمش ويتماسك البيض داخله.
