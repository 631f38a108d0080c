title: دجاج سوتيه تركي
aliases: [طاووق سوتيه, تاووك سوته, Tavuk Sote]
about: عشاء البيوت التركية السريع، مكعبات دجاج تنضج في عصارة الفلفل والطماطم.
course: main
serves: 4
minutes: {prep: 15, cook: 28}
picture: saute red
steps:
- do: نحمّر الدجاج في الزيت على نار عالية 7 دقائق.
  add: [chicken-breast 600 g (مكعبات), olive-oil 3 tbsp]
  timer: 7
  skill: [brown]
  cue: يجف ماؤه ويتلون.
- do: نضيف البصل والفلفل والثوم ونقلّب 6 دقائق.
  add: [onion 1 (مفروم), bell-pepper 2 (مكعبات), garlic 3]
  timer: 6
  cue: تذبل الخضار.
- do: نضيف الطماطم ومعجون الفلفل والزعتر والملح والماء، ونغطيه 15 دقيقة.
  add: [tomato 3 (مفرومة), pepper-paste 1 tbsp, dried-thyme 1 tsp, salt 1.25 tsp, water 0.5 cup]
  timer: 15
  cue: تثخن الصلصة ولا أثر للون الوردي.
