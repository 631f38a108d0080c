title: مخلل الفجل الكوري
aliases: [تشيكن مو, Korean Pickled Radish]
about: مكعبات بيضاء حلوة حامضة تُرسل مع كل طلب دجاج مقلي في كوريا.
course: sauce
serves: 8
minutes: {prep: 10, wait: 1440}
picture: pickles white square
steps:
- do: نقشر الفجل الأبيض ونقطعه مكعبات صغيرة في مرطبان نظيف.
  add: [daikon 500 g]
  skill: [chop]
- do: نذيب السكر والملح في الخل والماء ونغمره بها.
  add: [sugar 110 g, salt 2 tsp, vinegar 150 ml, water 150 ml]
  skill: [quick-pickle]
- do: نتركه في الثلاجة 24 ساعة ونقدمه باردًا.
  wait: 1440
