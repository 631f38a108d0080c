title: رز بالشعيرية الشامي
aliases: [رز مفلفل, أرز بشعيرية لبناني, Lebanese Vermicelli Rice]
about: الأرز الذي يرافق اليخنات في الشام، طويل الحبة ومخطط بشعيرية محمصة.
course: side
serves: 4
minutes: {prep: 5, cook: 22, wait: 25}
picture: rice-bowl white
steps:
- do: نغسل الأرز وننقعه 15 دقيقة ثم نصفيه.
  add: [rice 370 g (طويل الحبة)]
  wait: 15
  skill: [soak]
- do: نحمّص الشعيرية في السمن على نار متوسطة 3 دقائق.
  add: [vermicelli 50 g or rice-vermicelli, ghee 2 tbsp or olive-oil]
  timer: 3
  skill: [toast]
  cue: تصير بنية ذهبية.
- do: نضيف الأرز والماء المغلي والملح، ونطهو مغطى على نار هادئة 17 دقيقة.
  add: [water 3 cup, salt 1.25 tsp]
  timer: 17
  skill: [absorb-rice]
  cue: يجف الماء.
- do: نتركه مغطى 10 دقائق ثم نقلّبه بالشوكة.
  wait: 10
