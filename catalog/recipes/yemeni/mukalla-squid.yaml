title: حبار بالبسباس
aliases: [بنجيز, حبار يمني, Yemeni Spicy Squid]
about: حبار خليج عدن يُطهى على مهل في كشنة حمراء حتى يطرى.
course: main
serves: 4
minutes: {prep: 25, cook: 50}
picture: saute red
steps:
- do: ننزع جلد الحبار وأحشاءه وغضروفه، ونغسله ونقطعه شرائح.
  add: [squid 900 g]
  skill: [clean-seafood]
- do: نشوّح البصل في الزيت 7 دقائق.
  add: [onion 2 (مفروم), vegetable-oil 4 tbsp]
  timer: 7
  skill: [saute]
  cue: يصير ذهبيًا.
- do: نضيف الحبار والثوم والطماطم والبهارات والملح والماء، ونغطي على نار هادئة 35 دقيقة.
  add: [garlic 5, tomato 2 (مبشورة), kashmiri-chili 1 tbsp, cumin 2 tsp, salt 1 tsp, water 0.5 cup]
  timer: 35
  skill: [simmer]
  cue: تدخله الشوكة بسهولة.
- do: نكشفه ونقلبه على نار عالية 6 دقائق، ونعصر الليمون.
  add: [lime 1]
  timer: 6
  skill: [reduce]
  cue: تلتصق الصلصة به.
