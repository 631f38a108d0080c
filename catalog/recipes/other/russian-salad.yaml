title: سلطة روسية
aliases: [سلطة أوليفييه, سلطة البطاطس بالمايونيز, Russian Salad]
about: مكعبات خضار مسلوقة بالمايونيز، يسميها الروس أوليفييه باسم طاهيها.
course: salad
serves: 5
minutes: {prep: 20, cook: 12, wait: 60}
picture: salad cream
steps:
- do: نسلق البطاطس والجزر والبازلاء 12 دقيقة، ونصفيها ونتركها تبرد.
  add: [potato 3 (مكعبات صغيرة), carrot 2 (مكعبات صغيرة), green-pea 150 g]
  timer: 12
  skill: [boil]
  cue: تلين دون أن تتفتت.
- do: نخلطها بالمخلل والبيض والمايونيز والملح.
  add: [pickled-cucumber 3, boiled-egg 2 optional, mayonnaise 140 g or vegan-mayonnaise, salt 0.75 tsp]
- do: نبرّدها ساعة.
  wait: 60
