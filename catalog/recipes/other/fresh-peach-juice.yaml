title: عصير خوخ
aliases: [عصير الخوخ الطازج, عصير دراق, Fresh Peach Juice]
about: عصير صيفي ثخين، أطيبه من الثمار التي تلين تحت الإصبع.
course: drink
serves: 3
minutes: {prep: 10}
equipment: [خلاط]
picture: cold-drink orange
steps:
- do: نقطع الخوخ، بعد غسله من زغبه ونزع نواه إن كان طازجًا.
  add: [peach 500 g or canned-peach]
- do: نخلطه مع الماء والسكر وعصير الليمون حتى يصير أملس.
  add: [water 350 ml (بارد), sugar 2 tbsp optional, lemon-juice 2 tsp]
  skill: [blend]
- do: نصفّيه إن بقي فيه قشر، ونقدّمه بالثلج قبل أن يغمق لونه.
  add: [ice optional]
