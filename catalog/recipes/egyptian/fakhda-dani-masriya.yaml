title: فخذة ضاني مكمورة
aliases: [فخدة ضاني بالبطاطس, Egyptian Sealed Leg of Lamb]
about: فخذة الأضحية تُغرز بالثوم وتُتبّل بالمستكة والهيل، ثم تُكمر ساعات.
course: main
labels: [eid, guests]
serves: 8
minutes: {prep: 30, cook: 260, wait: 480}
equipment: [فرن, صينية عميقة]
picture: roast brown
steps:
- do: نطعن الفخذ بالسكين ونغرز فيه الثوم، وندعكه بالبصل والخل والملح والبهارات، ونبرّده 8 ساعات.
  add: [lamb-leg 2.5 kg, garlic 12, onion 2 (مبشور), vinegar 3 tbsp, salt 4 tsp, black-pepper 2 tsp, ground-cardamom 1 tsp, mastic 3 (مدقوقة)]
  wait: 480
  skill: [marinate]
- do: نضعه على البطاطس والجزر مع الماء، ونغطيه بورق الزبدة ثم نحكم حواف الصينية بورق الألمنيوم.
  add: [potato 6 (أنصاف), carrot 3 (قطع كبيرة), water 1.5 cup, baking-paper 1, foil 3]
- do: نطهوه في فرن مسخّن مسبقًا على 160 درجة 4 ساعات دون فتح.
  timer: 240
  skill: [sealed-roast]
  cue: ينفصل عن العظم.
- do: نكشفه ونسقيه من عصارته، ونحمّره على 220 درجة 20 دقيقة.
  timer: 20
  cue: يصير الوجه بنيًا.
