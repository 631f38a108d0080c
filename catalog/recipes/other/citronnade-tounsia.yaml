title: سيتروناد تونسية
aliases: [ليموناضة تونسية, سيتروناد, Tunisian Citronnade]
about: يُسلق ليمونها ويُطحن بقشره فتأتي كثيفة عطرة.
course: drink
serves: 6
minutes: {prep: 15, cook: 15, wait: 120}
equipment: [خلاط]
picture: cold-drink yellow
steps:
- do: نغسل الليمون ونقطعه وننزع بذوره، ونغليه مع الماء والسكر 15 دقيقة.
  add: [lemon 2, water 500 ml, sugar 200 g]
  timer: 15
  cue: يلين القشر.
- do: نتركه يفتر، ثم نطحنه مع الماء البارد وعصير الليمون والفانيليا ونصفيه.
  add: [water 1 l, lemon-juice 100 ml, vanilla 0.5 tsp]
  skill: [blend]
- do: نبرّده ساعتين قبل التقديم.
  wait: 120
