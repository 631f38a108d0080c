title: كيما بالبازلاء
aliases: [قيمة هندية, كيما مطر, Keema Matar]
about: لحم مفروم متبّل مع البازلاء، عشاء سريع في البيوت وفطور في مقاهي مومباي.
course: main
serves: 4
minutes: {prep: 15, cook: 40}
picture: saute brown
steps:
- do: نشوّح البصل مع الكمون والفلفل الأخضر في الزيت 8 دقائق.
  add: [onion 2 (مفروم), cumin-seed 1 tsp, green-chili 2, vegetable-oil 2 tbsp]
  timer: 8
  skill: [saute]
  cue: يشقرّ البصل.
- do: نضيف اللحم ومعجون الزنجبيل والثوم، ونفتته على نار عالية 8 دقائق.
  add: [minced-lamb 500 g or minced-beef, ginger-garlic-paste 1.5 tbsp]
  timer: 8
  skill: [brown]
  cue: لا أثر للون الوردي.
- do: نضيف الطماطم والبهارات والملح والماء، ونغطي على نار هادئة 15 دقيقة.
  add: [tomato 2 (مفرومة), coriander 2 tsp, turmeric 0.5 tsp, kashmiri-chili 1 tsp, salt 1.25 tsp, water 0.75 cup]
  timer: 15
  skill: [simmer]
  cue: تذوب الطماطم.
- do: نضيف البازلاء والغارام ماسالا ونطهو دون غطاء 7 دقائق، ثم ننثر الكزبرة الخضراء.
  add: [green-pea 200 g, garam-masala 1 tsp, cilantro 15 g]
  timer: 7
  cue: تلين البازلاء ويجف معظم السائل.
