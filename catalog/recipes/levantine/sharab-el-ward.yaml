title: شراب الورد الدمشقي
aliases: [شراب الورد, Damask Rose Sharbat]
about: من بتلات الوردة الشامية، ويُقدَّم في الخطبة والأفراح.
course: drink
serves: 10
minutes: {prep: 10, cook: 12, wait: 480}
picture: cold-drink pink
steps:
- do: نغمر الورد المجفف بالماء المغلي وعصير الليمون، ونتركه مغطى في الثلاجة 8 ساعات.
  add: [dried-rose 30 g, water 2.5 cup, lemon-juice 3 tbsp]
  wait: 480
  skill: [infuse]
  cue: يصير الماء ورديًا.
- do: نصفيه ونغليه مع السكر 12 دقيقة.
  add: [sugar 400 g]
  timer: 12
  skill: [syrup]
  cue: يثخن قليلًا.
- do: نضيف ماء الورد حين يبرد، ونخففه بالماء البارد والثلج.
  add: [rose-water 2 tbsp, water 1.75 l, ice 20]
