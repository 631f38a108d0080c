title: أرز مصري بالشعرية
aliases: [رز بالشعرية مصري, رز مفلفل, Egyptian Vermicelli Rice]
about: أرز الدلتا القصير مع شعرية محمّرة، يُغرف بجانب كل طبيخ.
course: side
labels: [classic, kids]
serves: 4
minutes: {prep: 5, cook: 26, wait: 5}
picture: rice-bowl white
steps:
- do: نحمّر الشعرية في السمن على نار متوسطة 3 دقائق.
  add: [vermicelli 0.5 cup, ghee 2 tbsp or vegetable-oil]
  timer: 3
  skill: [toast]
  cue: تصير ذهبية غامقة.
- do: نضيف الأرز المغسول المصفى ونقلّبه دقيقتين.
  add: [short-grain-rice 2 cup]
  timer: 2
  cue: تلمع حباته.
- do: نضيف الماء الساخن والملح، وحين يقل الماء نغطيه على أهدأ نار 18 دقيقة.
  add: [water 3 cup, salt 1.5 tsp]
  timer: 18
  skill: [absorb-rice]
  cue: تنضج الحبة وتظهر ثقوب على الوجه.
- do: نتركه 5 دقائق ثم نقلّبه بشوكة.
  wait: 5
