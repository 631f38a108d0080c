title: لحوح
aliases: [لحوح يمني, خبز اللحوح, Lahoh]
about: خبز إسفنجي كثير الثقوب يُخبز من وجه واحد، وهو أساس الشفوت.
course: bread
labels: [classic]
serves: 6
minutes: {prep: 15, cook: 30, wait: 120}
equipment: [مقلاة غير لاصقة, خلاط]
picture: pancakes cream disc
steps:
- do: نخلط الدقيق ودقيق الذرة الرفيعة والخميرة والسكر والملح بالماء في الخلاط حتى نحصل على خليط سائل أملس.
  add: [flour 250 g, sorghum-flour 150 g, yeast 2 tsp, sugar 1 tsp, salt 1 tsp, water 700 ml (دافئ)]
  skill: [blend]
- do: نغطيه ونتركه ساعتين حتى يرغو، ثم نحركه.
  wait: 120
  skill: [proof]
- do: نمسح مقلاة فاترة بالزيت، ونصب الخليط حلزونيًا من الحافة إلى الوسط طبقة رقيقة. نخبزه على نار متوسطة 3 دقائق دون قلب.
  add: [vegetable-oil 1 tbsp]
  timer: 3
  skill: [thin-batter]
  cue: يمتلئ الوجه بالثقوب ويجف.
- do: نفرد القرص على قماش، ونبرّد ظهر المقلاة قبل القرص التالي، ولا نكدس الأقراص حتى تبرد.
