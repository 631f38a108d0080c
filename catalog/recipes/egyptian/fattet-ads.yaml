title: فتة العدس
aliases: [فتة عدس أصفر, عدس بالعيش, Egyptian Lentil Fattah]
about: عدس أصفر ثقيل يُصب على الخبز اليابس، غداء أيام البرد في الريف.
course: main
serves: 4
minutes: {prep: 15, cook: 50}
equipment: [خلاط, فرن]
picture: fatteh yellow
steps:
- do: نسلق العدس مع الجزر والطماطم والثوم في الماء 25 دقيقة، ونزيل الرغوة.
  add: [red-lentil 1.5 cup, carrot 1, tomato 1, garlic 4, water 6 cup]
  timer: 25
  skill: [simmer, skim]
  cue: يذوب العدس ويلين الجزر.
- do: نحمّص الخبز مقطعًا في فرن مسخّن مسبقًا على 190 درجة 10 دقائق.
  add: [baladi-bread 3 or gluten-free-bread 6]
  timer: 10
  skill: [toast]
  cue: يجف ويقرمش.
- do: نحمّر البصل في السمن 12 دقيقة.
  add: [onion 2 (شرائح), ghee 3 tbsp or vegetable-oil]
  timer: 12
  cue: يصير بنيًا.
- do: نطحن العدس مع الملح والكمون، ونصبه ساخنًا على الخبز، ونغطيه بالبصل وسمنه.
  add: [salt 1.5 tsp, cumin 2 tsp]
  skill: [blend]
