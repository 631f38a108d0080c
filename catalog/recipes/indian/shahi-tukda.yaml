title: شاهي توكرا
aliases: [شاهي تكرا, دبل كا ميتا, Shahi Tukda]
about: معناه اللقمة الملكية، خبز محمّر بالسمن يُسقى بالقطر ويُغطى بحليب مركّز.
course: sweet
serves: 6
minutes: {prep: 15, cook: 55, wait: 60}
picture: tray-sweet cream triangle
steps:
- do: نغلي الحليب برفق 35 دقيقة مع التحريك، ونضيف الحليب المكثف والهيل في آخرها.
  add: [milk 1 l, condensed-milk 100 g, ground-cardamom 0.5 tsp]
  timer: 35
  skill: [reduce]
  cue: يصير بقوام القشدة السائلة.
- do: نغلي السكر والماء والزعفران 5 دقائق.
  add: [sugar 120 g, water 120 ml, saffron pinch]
  timer: 5
  skill: [syrup]
  cue: يصير لزجًا.
- do: نزيل حواف التوست ونقطعه مثلثات، ونحمّره في السمن دقيقتين لكل وجه.
  add: [toast 6 or gluten-free-bread, ghee 5 tbsp or vegetable-oil]
  timer: 2
  skill: [pan-fry]
  cue: يصير ذهبيًا مقرمشًا.
- do: نغمسه في القطر ونصفّه، ونغطيه بالحليب والفستق ونبرّده ساعة.
  add: [pistachio 25 g optional]
  wait: 60
