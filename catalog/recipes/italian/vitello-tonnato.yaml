title: فيتيلو توناتو
aliases: [شرائح العجل بصلصة التونة, Vitello Tonnato]
about: لحم عجل بارد من بيمونتي تغطيه صلصة التونة والقبار.
course: main
serves: 6
minutes: {prep: 25, cook: 60, wait: 180}
equipment: [خلاط]
picture: cutlet cream
steps:
- do: نغمر اللحم بالماء مع البصل والجزر والغار والملح، ونطهوه دون غليان 50 دقيقة والقدر نصف مغطى.
  add: [veal 800 g (عرق كامل), water, onion 1, carrot 1, bay-leaf 2, salt 1.5 tsp]
  timer: 50
  skill: [poach]
  cue: تبلغ حرارة قلبه 63 درجة.
- do: نرفعه ونبرّده في الثلاجة 3 ساعات، ونبرّد قليلًا من مرقه.
  wait: 180
- do: نطحن التونة والبيض المسلوق والأنشوجة والقبار وعصير الليمون وزيت الزيتون، ونخففها بالمرق حتى تنسكب.
  add: [canned-tuna 160 g, boiled-egg 2 or vegan-mayonnaise 80 g, anchovy 4, caper 1 tbsp, lemon-juice 2 tbsp, olive-oil 4 tbsp]
  skill: [blend]
- do: نقطع اللحم شرائح رقيقة جدًا ونغطيه بالصلصة.
