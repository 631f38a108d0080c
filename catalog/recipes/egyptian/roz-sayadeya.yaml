title: أرز صيادية بني
aliases: [رز السمك, رز صيادية مصري, Egyptian Sayadeya Rice]
about: أرز محلات السمك، لونه كله من البصل المحمّر ولا سمك فيه.
course: side
serves: 5
minutes: {prep: 10, cook: 48}
picture: rice-bowl brown
steps:
- do: نقلّب البصل في الزيت على نار متوسطة 20 دقيقة.
  add: [onion 3 (مفروم ناعمًا), vegetable-oil 5 tbsp]
  timer: 20
  skill: [caramelise-onions]
  cue: يصير بلون البن.
- do: نضيف الماء الساخن بحذر مع الكمون والملح، ونغليه 6 دقائق.
  add: [water 3.25 cup, cumin 1 tsp, salt 1.5 tsp]
  timer: 6
  cue: يصير الماء بنيًا ويذوب البصل.
- do: نضيف الأرز المغسول، ونغطيه على نار هادئة 20 دقيقة.
  add: [short-grain-rice 2 cup]
  timer: 20
  skill: [absorb-rice]
  cue: ينضج ويتفلفل.
