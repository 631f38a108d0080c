title: الروز بالحليب المغربي
aliases: [أرز بالحليب وماء الزهر المغربي, Moroccan Rice Pudding]
about: يُؤكل دافئًا من صحن مشترك وفي وسطه قطعة زبدة، عشاء خفيفًا أو تحلية.
course: sweet
serves: 5
minutes: {prep: 5, cook: 42}
picture: pudding white
steps:
- do: نطهو الأرز مع الماء والملح وعود القرفة على نار هادئة 12 دقيقة.
  add: [short-grain-rice 180 g, water 400 ml, salt 0.5 tsp, cinnamon-stick 1]
  timer: 12
  skill: [simmer]
  cue: يتشرب الماء.
- do: نضيف الحليب بالتدريج مع السكر، ونحرّك على نار هادئة 30 دقيقة.
  add: [milk 1 l or almond-milk, sugar 60 g]
  timer: 30
  cue: يطرى الأرز ويثخن الحليب.
- do: نضيف ماء الزهر، ونغرفه ونضع الزبدة في وسطه وننثر اللوز.
  add: [orange-blossom-water 2 tbsp, butter 25 g optional, almond 40 g optional (محمص)]
