title: طاجن عكاوي بالبصل
aliases: [عكاوي مصرية, طاجن ذيل, Egyptian Oxtail Tagen]
about: حلقات الذيل تُكمر مع البصل في فخار محكم حتى تصير صلصتها هلامية.
course: main
labels: [guests]
serves: 4
minutes: {prep: 25, cook: 240}
equipment: [فرن, طاجن بغطاء]
picture: tagine brown
steps:
- do: نجفف العكاوي ونحمّرها في السمن على نار عالية 12 دقيقة، ثم نرفعها إلى الطاجن.
  add: [oxtail 1.5 kg (مقطع عند المفاصل), ghee 1 tbsp or vegetable-oil]
  timer: 12
  skill: [sear]
  cue: تصير بنية من كل وجه.
- do: نقلّب البصل والثوم في دهنها 12 دقيقة.
  add: [onion 5 (شرائح), garlic 6]
  timer: 12
  cue: يصير البصل ذهبيًا.
- do: نضيف الطماطم والفلفل الحار والماء والملح والبهارات، ونصبها على العكاوي، ونحكم الطاجن بورق الألمنيوم ثم غطائه.
  add: [tomato 2 (مفرومة), green-chili 2, water 1.5 cup, salt 2 tsp, black-pepper 1 tsp, cardamom 4, nutmeg 0.25 tsp, foil 2]
- do: نطهوه في فرن مسخّن مسبقًا على 160 درجة 200 دقيقة دون فتح.
  timer: 200
  skill: [sealed-roast]
  cue: اللحم ينفصل عن العظم.
- do: نزيل الدهن الزائد ونحمّر الوجه على 220 درجة 12 دقيقة.
  timer: 12
  cue: تثخن الصلصة.
