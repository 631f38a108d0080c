title: دجاج دو بيازا
aliases: [دوبيازا, دجاج بالبصل الهندي, Chicken Do Pyaza]
about: معنى اسمه بصلتان، لأن البصل يدخله مرتين، مفرومًا في أوله وقطعًا في آخره.
course: main
serves: 4
minutes: {prep: 20, cook: 50}
picture: curry brown
steps:
- do: نشوّح قطع البصل الأحمر في الزيت على نار عالية 4 دقائق ونرفعها.
  add: [red-onion 2 (أرباع مفككة), vegetable-oil 4 tbsp]
  timer: 4
  skill: [saute]
  cue: تتحمّر أطرافها وتبقى متماسكة.
- do: نشوّح البصل المفروم مع الهيل والقرفة في الزيت نفسه 10 دقائق.
  add: [onion 2 (مفروم), cardamom 4, cinnamon-stick 1]
  timer: 10
  cue: يصير ذهبيًا.
- do: نضيف الدجاج ومعجون الزنجبيل والثوم والبهارات والملح، ونقلّب 6 دقائق.
  add: [chicken-pieces 900 g, ginger-garlic-paste 2 tbsp, coriander 1 tbsp, kashmiri-chili 2 tsp, turmeric 0.5 tsp, salt 1.75 tsp]
  timer: 6
  skill: [brown]
  cue: يتغير لون الدجاج كله.
- do: نضيف الطماطم والماء، ونغطي على نار هادئة 22 دقيقة.
  add: [tomato 2 (مبشورة), water 0.5 cup]
  timer: 22
  skill: [simmer]
  cue: تخرج من الدجاج عصارة صافية.
- do: نعيد قطع البصل مع الغارام ماسالا، ونطهو دون غطاء 5 دقائق.
  add: [garam-masala 1 tsp]
  timer: 5
  cue: تثخن الصلصة حول القطع.
