title: دبس الفليفلة
aliases: [رب الفليفلة الحلبي, Aleppo Pepper Paste]
about: يُجفف على سطوح حلب آخر الصيف، وتغني عن الشمس نار هادئة.
course: sauce
serves: 24
minutes: {prep: 25, cook: 90}
equipment: [محضّرة طعام, مرطبان معقم]
picture: sauce red
steps:
- do: نلبس قفازين وننزع بذور الفلفل الرومي والحار ونطحنهما.
  add: [red-bell-pepper 2 kg, red-chili 150 g]
  skill: [blend]
- do: نطهوهما مع الملح في قدر واسع مكشوف على نار هادئة 90 دقيقة مع التحريك.
  add: [salt 1.5 tbsp]
  timer: 90
  skill: [reduce]
  cue: يصير معجونًا تترك فيه الملعقة أثرًا.
- do: نعبئه باردًا ونغطيه بزيت الزيتون، ونحفظه في الثلاجة ونجمّد ما لن يؤكل خلال أسبوع.
  add: [olive-oil 4 tbsp]
