title: مخلل الجزر والفجل الفيتنامي
aliases: [دو تشوا, Do Chua]
about: مخلل سريع يملأ ساندويتشات سايغون ويرافق مشوياتها.
course: sauce
serves: 8
minutes: {prep: 15, wait: 120}
picture: pickles orange threads
steps:
- do: نقطع الجزر والفجل الأبيض عيدانًا وندعكها بالملح حتى تنثني، ثم نشطفها ونعصرها.
  add: [carrot 200 g, daikon 300 g, salt 2 tsp]
  skill: [chop]
- do: نذيب السكر في الماء الدافئ والخل، ونغمر بها العيدان في مرطبان.
  add: [sugar 80 g, water 200 ml, vinegar 200 ml]
  skill: [quick-pickle]
- do: نتركه في الثلاجة ساعتين قبل الأكل.
  wait: 120
