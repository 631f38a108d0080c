title: فول قلابة
aliases: [قلابة, فول حجازي, Foul Qallaba]
about: فول يُقلَّب مع الكشنة في الطاوة، ويُشترى مع التميس في الصباح.
course: breakfast
labels: [classic, ramadan]
serves: 4
minutes: {prep: 10, cook: 18}
picture: beans brown
steps:
- do: نشوّح البصل في الزيت 5 دقائق.
  add: [onion 1 (مفروم), vegetable-oil 3 tbsp]
  timer: 5
  skill: [saute]
  cue: يصفر.
- do: نضيف الثوم والطماطم والبهارات والملح ونقلب 5 دقائق.
  add: [garlic 2, tomato 2 (مفرومة), cumin 1.5 tsp, coriander 1 tsp, salt 0.5 tsp]
  timer: 5
  skill: [reduce]
  cue: تذوب الطماطم.
- do: نضيف الفول والماء ونهرسه على النار 8 دقائق، ثم نصب زيت الزيتون.
  add: [cooked-fava-bean 600 g, water 0.5 cup, olive-oil 2 tbsp]
  timer: 8
  skill: [mash]
  cue: يصير ثخينًا ناعمًا.
