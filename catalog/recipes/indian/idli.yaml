title: إدلي
aliases: [إيدلي, كعك الأرز بالبخار, Idli]
about: أقراص بيضاء إسفنجية من الأرز والعدس المخمّرين، فطور جنوب الهند الأول.
course: breakfast
serves: 5
minutes: {prep: 25, cook: 24, wait: 900}
equipment: [خلاط, قدر بخار, قوالب إدلي أو فناجين]
picture: buns white disc
steps:
- do: ننقع الأرز في وعاء، والعدس مع الحلبة في آخر، 5 ساعات ثم نصفيها.
  add: [parboiled-rice 360 g, urad-dal 110 g, fenugreek-seed 0.5 tsp]
  wait: 300
  skill: [soak]
- do: نطحن العدس بنصف الماء البارد حتى ينتفش، والأرز بالباقي حتى يصير كالرمل الناعم.
  add: [water 460 ml]
  skill: [blend]
- do: نخلطهما مع الملح، ونغطي الوعاء في مكان دافئ 10 ساعات.
  add: [salt 1.25 tsp]
  wait: 600
  skill: [ferment]
  cue: يكاد الخليط يتضاعف.
- do: ندهن القوالب بالزيت ونملؤها دون تحريك كثير، ونطهوها بالبخار 12 دقيقة لكل دفعة.
  add: [vegetable-oil 1 tbsp]
  timer: 12
  skill: [steam]
  cue: يخرج العود نظيفًا فالقرص ناضج من الداخل.
- do: نتركها تهدأ قليلًا ونخرجها بملعقة مبللة.
