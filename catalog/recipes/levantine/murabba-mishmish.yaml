title: مربى المشمش الشامي
aliases: [معقود المشمش, كونفيتير المشماش, Damascene Apricot Jam]
about: يبقى فيه المشمش البلدي أنصافًا صحيحة في قطر كثيف.
course: sauce
serves: 24
minutes: {prep: 20, cook: 35, wait: 480}
equipment: [مرطبان معقم]
picture: sauce orange
steps:
- do: نفلق المشمش وننزع نواه ونغطيه بالسكر، ونتركه في الثلاجة 8 ساعات.
  add: [apricot 1.5 kg, sugar 1 kg]
  wait: 480
- do: نغليه على نار متوسطة 30 دقيقة وننزع الرغوة، ونحرّكه برفق.
  timer: 30
  skill: [jam, skim]
  cue: تشفّ الأنصاف.
- do: نضيف عصير الليمون ونغلي 5 دقائق.
  add: [lemon-juice 3 tbsp]
  timer: 5
  cue: تتجعد القطرة على صحن بارد.
- do: نعبئه ساخنًا، ونحفظه في الثلاجة بعد أن يبرد.
