title: إيدام دجاج بالبطاطس
aliases: [ايدام دجاج, إدام دجاج, Saudi Chicken Edam]
about: الإيدام مرق البيت السعودي، يُغمس بالتميس أو يُصب على الأرز الأبيض.
course: main
labels: [classic]
serves: 4
minutes: {prep: 15, cook: 50}
picture: stew red
steps:
- do: نشوّح البصل في الزيت 6 دقائق.
  add: [onion 2 (مفروم), vegetable-oil 3 tbsp]
  timer: 6
  skill: [saute]
  cue: يصفر.
- do: نضيف الدجاج والثوم والبهارات ونقلب 7 دقائق.
  add: [chicken-pieces 900 g, garlic 3, cumin 1 tsp, coriander 2 tsp, black-pepper 0.5 tsp, turmeric 0.5 tsp]
  timer: 7
  skill: [brown]
  cue: يتغير لونه.
- do: نضيف البطاطس والفلفل الرومي والطماطم ومعجونها والملح والماء، ونغطي على نار هادئة 35 دقيقة.
  add: [potato 3 (مكعبات), green-bell-pepper 1 (مكعبات), tomato 3 (مبشورة), tomato-paste 1 tbsp, salt 2 tsp, water 2 cup]
  timer: 35
  skill: [stew]
  cue: تلين البطاطس وينفصل الدجاج عن العظم.
