title: صفيحة يافاوية
aliases: [صفيحة يافا, Sfiha Yafawiyeh]
about: عجين يُمط بالزيت حتى يشفّ، ثم يُلف حول اللحم كالحلزون على طريقة يافا.
course: main
serves: 6
minutes: {prep: 60, cook: 37, wait: 120}
equipment: [فرن]
picture: turnovers golden spiral
steps:
- do: نعجن الدقيق والملح بالماء حتى تصير العجينة ملساء مطاطة.
  group: للعجين
  add: [flour 500 g, salt 1.25 tsp, water 300 ml]
  skill: [knead]
- do: نقسمها كرات صغيرة ونغمرها بزيت الزيتون، ونريحها مغطاة ساعتين.
  add: [olive-oil 120 ml]
  wait: 120
- do: نحمّر اللحم والبصل مع البهارات والملح 12 دقيقة، ثم نضيف السماق ونتركه يبرد.
  group: للحشوة
  add: [minced-beef 500 g, onion 2 (مفروم), seven-spice 1.5 tsp, salt 1 tsp, sumac 1 tbsp]
  timer: 12
  skill: [brown]
  cue: لا أثر للون الوردي.
- do: نمطّ كل كرة على سطح مزيّت حتى تشفّ، ونضع خطًا من الحشوة ونلفها حبلًا ثم نلف الحبل حول نفسه.
  skill: [stretch-dough]
- do: نخبزها في فرن مسخَّن إلى 210 درجات 25 دقيقة.
  timer: 25
  skill: [bake]
  cue: تصير ذهبية مورّقة.
