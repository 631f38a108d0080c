title: كسرة سودانية رهيفة
aliases: [كسرة, كسرة رهيفة, Sudanese Kisra]
about: رقائق حامضة من الذرة المخمرة تُمسح على الصاج بالقرقريبة، وهي قطعة من سعف النخل.
course: bread
serves: 6
minutes: {prep: 20, cook: 30, wait: 1440}
equipment: [صاج, بطاقة فرد تتحمل الحرارة]
picture: flatbread cream
steps:
- do: نخلط دقيق الذرة الرفيعة بالماء والخميرة، ونغطيه في مكان دافئ 24 ساعة حتى يحمض وتظهر فقاعاته.
  add: [sorghum-flour 400 g, water 500 ml, yeast 0.25 tsp]
  wait: 1440
  skill: [ferment]
- do: نخففه بالماء مع الملح حتى ينساب بسهولة.
  add: [water 250 ml, salt 0.5 tsp]
- do: نمسح الصاج الحامي بالزيت، ونصب مغرفة على طرفه ونسحبها بسرعة طبقة رقيقة جدًا، ونتركها دقيقة.
  add: [vegetable-oil 2 tbsp]
  timer: 1
  skill: [thin-batter]
  cue: تجف وترتفع أطرافها.
- do: ننزعها دون قلب، ونرصّ الرقائق تحت قماش.
