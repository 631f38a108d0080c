title: صيادية جداوية
aliases: [صيادية حجازية, صيادية ينبع, Jeddah Sayadieh]
about: أرز صيادي البحر الأحمر، لونه من البصل وحده وفيه حموضة الحُمَر.
course: main
labels: [classic, guests]
serves: 4
minutes: {prep: 25, cook: 65}
picture: rice-platter brown
steps:
- do: نتبّل السمك بالثوم والكمون والملح، ونقليه في الزيت 4 دقائق لكل وجه ونرفعه.
  add: [hamour 900 g (قطع), garlic 4 (مهروس), cumin 2 tsp, salt 1.25 tsp, vegetable-oil 0.5 cup]
  timer: 4
  skill: [pan-fry]
  cue: يتحمر ويتفتت بالشوكة.
- do: نحمّر البصل في الزيت نفسه 25 دقيقة مع التقليب.
  add: [onion 4 (مفروم)]
  timer: 25
  skill: [caramelise-onions]
  cue: يصير بنيًا غامقًا دون احتراق.
- do: نضيف الماء والتمر الهندي والهيل والقرفة والملح ونغلي 10 دقائق.
  add: [water 950 ml, tamarind 15 g (منقوع ومصفى), cardamom 4, cinnamon-stick 1, salt 2 tsp]
  timer: 10
  skill: [simmer]
  cue: يذوب البصل.
- do: نضيف الأرز المغسول ونغطيه على نار هادئة 20 دقيقة، ثم نضع السمك فوقه.
  add: [basmati-rice 500 g]
  timer: 20
  skill: [absorb-rice]
  cue: يتفلفل الأرز.
