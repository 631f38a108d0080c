title: تشاتني التمر الهندي الحلو
aliases: [شطني صبار, إملي تشاتني, Tamarind Chutney]
about: صلصة بنية حلوة حامضة بالزنجبيل الجاف، لا تقوم أطباق الشات بدونها.
course: sauce
serves: 10
minutes: {prep: 10, cook: 25}
picture: sauce brown
steps:
- do: نغلي التمر الهندي والتمر في الماء 12 دقيقة.
  add: [tamarind 100 g, date 6 (منزوع النوى), water 2.5 cup]
  timer: 12
  skill: [simmer]
  cue: يتفكك اللب.
- do: نمررهما من مصفاة مع الضغط ونرمي الألياف.
- do: نضيف الجاجري والبهارات والملح الأسود ونطهو 12 دقيقة، ثم نبرّده ونحفظه في الثلاجة.
  add: [jaggery 130 g, ground-ginger 1 tsp, cumin 1 tsp, kashmiri-chili 0.5 tsp, black-salt 1 tsp]
  timer: 12
  skill: [reduce]
  cue: يغطي ظهر الملعقة.
