title: سيكوك
aliases: [صيكوك, كسكس باللبن المغربي, Saykouk]
about: بلبولة باردة باللبن، تُباع في الأسواق وعلى الطرق القروية في أيام الحر.
course: breakfast
serves: 4
minutes: {prep: 20, cook: 50, wait: 30}
equipment: [كسكاس]
picture: porridge white
steps:
- do: نغسل الشعير المجروش ونصفيه ونفركه بالزيت، ونفوّره فوق ماء يغلي 25 دقيقة.
  add: [barley-grit 250 g, vegetable-oil 1 tbsp, water]
  timer: 25
  skill: [steam-couscous]
  cue: ينفذ البخار منه.
- do: نرشه بالماء والملح ونفككه، ونفوّره 25 دقيقة.
  add: [water 250 ml, salt 0.5 tsp]
  timer: 25
  cue: تطرى الحبات.
- do: نفركه بالزبدة ونفرده ليبرد 30 دقيقة.
  add: [butter 20 g]
  wait: 30
- do: نوزعه في زبديات ونغمره باللبن الرائب.
  add: [buttermilk 1 l (بارد)]
