title: أرز بالكمون الهندي
aliases: [جيرا رايس, رز بالكمون, Jeera Rice]
about: بسمتي بحب الكمون المحمّص، رفيق الدال في مطاعم الطرق البنجابية.
course: side
serves: 4
minutes: {prep: 5, cook: 18, wait: 30}
picture: rice-bowl white
steps:
- do: نغسل الأرز حتى يصفو ماؤه، وننقعه 20 دقيقة ثم نصفيه.
  add: [basmati-rice 300 g]
  wait: 20
  skill: [soak]
- do: نقلّب الكمون وورق الغار والهيل في السمن على نار متوسطة دقيقة.
  add: [cumin-seed 1 tbsp, bay-leaf 1, cardamom 3, ghee 2 tbsp or vegetable-oil]
  timer: 1
  cue: يطقطق الكمون ويغمق قليلًا.
- do: نضيف الأرز والماء والملح، وحين يغلي نغطيه على أهدأ نار 13 دقيقة.
  add: [water 520 ml, salt 1 tsp]
  timer: 13
  skill: [absorb-rice]
  cue: يجف الماء وتظهر ثقوب على الوجه.
- do: نتركه مغطى 10 دقائق ثم نفككه بالشوكة.
  wait: 10
