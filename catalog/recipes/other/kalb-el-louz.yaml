title: قلب اللوز
aliases: [قلب اللوز الجزائري, شامية جزائرية, Kalb el Louz]
about: حلوى سهرات رمضان في الجزائر، من سميد خشن يُشبع بشراب الزهر.
course: sweet
labels: [ramadan]
serves: 12
minutes: {prep: 25, cook: 65, wait: 600}
equipment: [فرن]
picture: tray-sweet golden square
steps:
- do: نبسّ السميد بالسكر والزبدة المذابة، ونغطيه 4 ساعات.
  add: [semolina 500 g (خشن), sugar 220 g, butter 125 g or vegan-butter]
  wait: 240
  skill: [rub-in]
- do: نغلي الماء والسكر وعصير الليمون 10 دقائق، ونضيف ماء الزهر ونتركه يبرد.
  add: [water 750 ml, sugar 400 g, lemon-juice 1 tbsp, orange-blossom-water 3 tbsp]
  timer: 10
  skill: [syrup]
  cue: يصير قطرًا خفيفًا جدًا.
- do: نرطّب السميد بماء الزهر والماء، ونفرش نصفه في صينية، ثم اللوز المطحون مع القرفة، ثم الباقي بلا كبس.
  add: [orange-blossom-water 3 tbsp, water 70 ml, almond-flour 100 g optional, cinnamon 0.5 tsp]
- do: نقطّعه مربعات وندهنه بالزبدة ونزيّنه باللوز، ونخبزه في فرن مسخّن على 190 درجة 55 دقيقة.
  add: [butter 30 g or vegan-butter, almond 12 optional]
  timer: 55
  skill: [bake]
  cue: يصير ذهبيًا غامقًا.
- do: نسقيه فورًا بالقطر على دفعات، ونتركه 6 ساعات.
  wait: 360
