title: سالي بوتي
aliases: [لحم بالمشمش والبطاطس المقرمشة, Sali Boti]
about: لحم بارسي حلو حامض، يُتوَّج بعيدان بطاطس مقرمشة تسمى سالي.
course: main
serves: 4
minutes: {prep: 30, cook: 105}
picture: stew red
steps:
- do: نحمّر البصل واللحم في الزيت على نار متوسطة عالية 15 دقيقة.
  add: [onion 3 (مفروم), lamb 700 g (مكعبات صغيرة), vegetable-oil 3 tbsp]
  timer: 15
  skill: [brown]
  cue: يصيران بنيين.
- do: نضيف معجون الزنجبيل والثوم والبهارات والطماطم والملح والماء، ونغطي على نار هادئة ساعة.
  add: [ginger-garlic-paste 2 tbsp, kashmiri-chili 2 tsp, cumin 1 tsp, garam-masala 1 tsp, tomato 3 (مفرومة), salt 1.5 tsp, water 1.5 cup]
  timer: 60
  skill: [stew]
  cue: يطرى اللحم.
- do: نضيف المشمش المجفف والخل والجاجري، ونطهو دون غطاء 15 دقيقة.
  add: [dried-apricot 80 g, vinegar 1.5 tbsp, jaggery 1 tbsp]
  timer: 15
  skill: [reduce]
  cue: تثخن الصلصة وتلمع.
- do: نغسل عيدان البطاطس ونجففها تمامًا، ونقليها في زيت غزير على 175 درجة 4 دقائق لكل دفعة، وننثرها فوق اللحم عند التقديم.
  add: [potato 2 (عيدان رفيعة جدًا), vegetable-oil (للقلي)]
  timer: 4
  skill: [deep-fry]
  cue: تصير ذهبية هشة.
