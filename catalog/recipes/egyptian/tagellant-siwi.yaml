title: تاجلانتين سيوي
aliases: [تاقلا نتيني, عصيدة البلح السيوية, Siwan Date Porridge]
about: عصيدة واحة سيوة، تجمع محصوليها التمر وزيت الزيتون مع الدقيق.
course: sweet
serves: 6
minutes: {prep: 15, cook: 35}
picture: porridge brown
steps:
- do: ننزع نوى التمر، ونغليه في الماء 15 دقيقة ثم نهرسه.
  add: [date 400 g, water 3 cup]
  timer: 15
  skill: [mash]
  cue: يذوب في مائه.
- do: ننثر الدقيق والملح بالتدريج، ونضرب الخليط بملعقة خشبية على نار هادئة 20 دقيقة.
  add: [whole-wheat-flour 150 g, salt pinch]
  timer: 20
  skill: [beat-porridge]
  cue: يتماسك ويذهب طعم الدقيق النيء.
- do: نغرفه ونحفر وسطه ونملؤه بزيت الزيتون.
  add: [olive-oil 4 tbsp]
