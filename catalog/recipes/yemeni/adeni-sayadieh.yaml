title: صيادية عدنية
aliases: [صيادية يمنية, صيادية ثمد, Adeni Sayadieh]
about: تُطبخ صيادية عدن بالبسباس الأحمر والبطاطس، وسمكها الثمد أو الديرك.
course: main
labels: [classic]
serves: 4
minutes: {prep: 25, cook: 55}
picture: rice-platter brown
steps:
- do: نخلط الثوم والكمون والفلفل الأحمر والملح، ونرفع نصف التتبيلة جانبًا. ندهن السمك بالنصف الآخر، ونقليه في الزيت 3 دقائق لكل وجه ثم نرفعه.
  add: [kingfish 700 g or fresh-tuna, garlic 6 (مهروس), cumin 1 tbsp, kashmiri-chili 1 tbsp, salt 1 tbsp, vegetable-oil 6 tbsp]
  timer: 3
  skill: [pan-fry]
  cue: يتحمر وجهاه.
- do: نحمّر البصل في الزيت نفسه على نار متوسطة 18 دقيقة.
  add: [onion 3 (شرائح)]
  timer: 18
  skill: [caramelise-onions]
  cue: يصير بنيًا غامقًا.
- do: نضيف باقي التتبيلة والطماطم والبطاطس والهيل والماء، ونغطي ونغلي 10 دقائق.
  add: [tomato 2 (مفرومة), potato 2 (أرباع), cardamom 4, water 900 ml]
  timer: 10
  skill: [simmer]
  cue: يصير المرق بنيًا.
- do: نضيف الأرز المغسول، وحين يغلي نضع السمك فوقه ونغطيه على نار هادئة 20 دقيقة.
  add: [basmati-rice 500 g]
  timer: 20
  skill: [absorb-rice]
  cue: ينضج الأرز والبطاطس.
