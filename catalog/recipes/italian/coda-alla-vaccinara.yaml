title: عكاوي على طريقة روما
aliases: [ذيل البقر بالكرفس, Coda alla Vaccinara]
about: طبق عمال المسلخ في حي تستاتشو، يُختم بقليل من الكاكاو المر.
course: main
serves: 4
minutes: {prep: 20, cook: 225}
picture: stew dark
steps:
- do: نحمّر العكاوي مع البصل والجزر في زيت الزيتون على نار عالية 15 دقيقة.
  add: [oxtail 1.5 kg (مقطع عند المفاصل), onion 1 (مفروم), carrot 1 (مفروم), olive-oil 2 tbsp]
  timer: 15
  skill: [brown]
  cue: تتحمر القطع.
- do: نضيف الطماطم والماء والقرنفل والملح، ونغطي على أهدأ نار 3 ساعات.
  add: [canned-tomato 800 g, water 400 ml, clove 3, salt 2 tsp]
  timer: 180
  skill: [braise]
  cue: يكاد اللحم ينفصل عن العظم.
- do: نزيل الدهن الطافي، ونضيف الكرفس والزبيب والكاكاو والصنوبر، ونطهو 30 دقيقة والقدر نصف مغطى.
  add: [celery 5 (قطع), raisin 25 g, cocoa 2 tsp, pine-nut 20 g optional]
  timer: 30
  skill: [simmer]
  cue: يطرى الكرفس وتدكن الصلصة.
