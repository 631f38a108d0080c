title: سلطة بطاطس
aliases: [سلطة بطاطا, سلطة البطاطس بالمايونيز, Potato Salad]
about: مكعبات بطاطس باردة في صلصة المايونيز والخردل، تُحضَّر قبل الطعام وتنتظر في الثلاجة.
course: salad
labels: [classic]
serves: 4
minutes: {prep: 12, cook: 18, wait: 50}
picture: salad cream
steps:
- do: نغمر البطاطس بماء بارد مع الملح، ونسلقها على نار متوسطة 10 دقائق من بدء الغليان.
  add: [potato 700 g (مقشرة ومكعبات), water, salt 1 tsp]
  timer: 10
  skill: [boil]
  cue: تدخلها الشوكة بسهولة دون أن تتفتت.
- do: نصفيها ونفردها في طبق واسع، ونرش عليها الخل ونتركها تبرد 20 دقيقة.
  add: [vinegar 1 tbsp]
  wait: 20
- do: نخلط المايونيز والخردل والفلفل الأسود والمخلل والبصل الأخضر، ثم نقلّب فيها البطاطس برفق.
  add: [mayonnaise 5 tbsp or vegan-mayonnaise, mustard 1 tsp optional, black-pepper 0.25 tsp, pickled-cucumber 60 g (مفروم), green-onion 3 (مفروم)]
  skill: [dress]
- do: نغطيها ونبرّدها في الثلاجة 30 دقيقة.
  wait: 30
