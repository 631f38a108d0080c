title: قاورما
aliases: [قورما, أورما, Qawarma]
about: لحم يُطبخ في دهن اللية، كان مونة الشتاء في الجبل قبل الثلاجات.
course: side
serves: 16
minutes: {prep: 20, cook: 70}
equipment: [مرطبان معقم]
picture: saute brown
steps:
- do: نذيب اللية على نار هادئة 30 دقيقة، ونرفع ما يبقى من فتاتها.
  add: [tail-fat 500 g (مفرومة)]
  timer: 30
  skill: [melt]
  cue: يصفو الدهن.
- do: نضيف اللحم والملح والبهار الحلو، ونطهو على نار هادئة 40 دقيقة مع التحريك.
  add: [lamb 750 g (مقطع صغيرًا جدًا), salt 1 tbsp, allspice 1 tsp]
  timer: 40
  skill: [simmer]
  cue: يتبخر الماء كله ويتحمر اللحم.
- do: نعبئه بحيث يغطيه الدهن ونحفظه في الثلاجة، ونجمّد ما لن يؤكل خلال أسبوع.
