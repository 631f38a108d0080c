title: فوقة دجاج
aliases: [فوقة دياي, فوگة, Fogat Deyay]
about: طبخة إماراتية يُلقى فيها الأرز فوق الدجاج ومرقه دون رفعه من القدر.
course: main
serves: 4
minutes: {prep: 15, cook: 62}
picture: rice-platter yellow
steps:
- do: نشوّح البصل في الزيت مع الهيل والقرفة 8 دقائق.
  add: [onion 2 (مفروم), vegetable-oil 4 tbsp, cardamom 4, cinnamon-stick 1]
  timer: 8
  skill: [saute]
  cue: يصير ذهبيًا.
- do: نضيف الدجاج والثوم والبهارات والطماطم والبطاطس واللومي والملح والماء، ونطهو تحت الغطاء على نار هادئة 30 دقيقة.
  add: [chicken-pieces 1 kg, garlic 4, gulf-spice 1 tbsp, turmeric 1 tsp, tomato 2 (مفرومة), potato 2 (أنصاف), dried-lime 2, salt 2.5 tsp, water 850 ml]
  timer: 30
  skill: [simmer]
  cue: تخرج من الدجاج عصارة صافية.
- do: نفرد فوقه الأرز المغسول والكزبرة الخضراء والزعفران، ونغطي على نار هادئة 22 دقيقة.
  add: [basmati-rice 450 g, cilantro 0.5, saffron pinch]
  timer: 22
  skill: [absorb-rice]
  cue: يجف المرق.
