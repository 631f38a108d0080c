title: قهوة الجبنة السودانية
aliases: [جبنة سودانية, قهوة سودانية بالزنجبيل, Jabana Coffee]
about: قهوة بالزنجبيل تُسمى باسم إبريقها الفخاري، ويسمي السودانيون توابلها الدواء.
course: drink
serves: 4
minutes: {prep: 5, cook: 6, wait: 3}
picture: hot-drink dark
steps:
- do: ندق الهيل مع الزنجبيل والقرفة.
  add: [cardamom 4, ground-ginger 1 tsp, cinnamon 0.25 tsp]
  skill: [pound]
- do: نغليها مع البن والماء على نار هادئة 6 دقائق، ونبعد الإبريق كلما فار.
  add: [coffee 4 tbsp, water 400 ml]
  timer: 6
  cue: تفور ثلاث مرات.
- do: نتركها 3 دقائق ليرسب البن، ونصبها على السكر في فناجين صغيرة.
  add: [sugar 4 tsp]
  wait: 3
