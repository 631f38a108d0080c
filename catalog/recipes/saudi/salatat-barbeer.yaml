title: سلطة بربير
aliases: [سلطة بقلة خليجية, سلطة فرفخ, Gulf Purslane Salad]
about: البربير هو الرجلة في الخليج، ويُقدَّم نيئًا مع السمك والأرز.
course: salad
serves: 4
minutes: {prep: 15}
picture: salad green
steps:
- do: نقطف أوراق الرجلة ونغسلها جيدًا ونجففها.
  add: [purslane 2]
- do: نضيف البصل والطماطم والفجل مقطعة.
  add: [red-onion 1, tomato 2, radish 4]
  skill: [chop]
- do: نتبّلها بعصير الليمون والزيت والملح.
  add: [lemon-juice 3 tbsp, olive-oil 2 tbsp, salt 0.5 tsp]
  skill: [dress]
