title: أرز أصفر بالكركم
aliases: [رز أصفر, رز بالكركم, رز المطاعم الأصفر, رز بسمتي أصفر, Yellow Rice]
about: أرز بسمتي أصفر معطّر بالهيل، يرافق الدجاج المشوي والسمك.
course: side
labels: [classic]
serves: 4
minutes: {prep: 8, cook: 22, wait: 30}
picture: rice-bowl yellow
steps:
- do: نغسل الأرز مرات وننقعه 20 دقيقة، ثم نصفيه.
  add: [basmati-rice 2 cup]
  wait: 20
  skill: [soak]
- do: نذبّل البصل في الزيت مع الهيل وورق الغار 5 دقائق، ونضيف الكركم في آخرها.
  add: [onion 1 (مفروم ناعمًا), vegetable-oil 3 tbsp, cardamom 4, bay-leaf 2, turmeric 1 tsp]
  timer: 5
  skill: [saute]
  cue: يشف البصل ويصفرّ الزيت.
- do: نضيف الأرز والماء المغلي والملح، وحين يغلي نغطيه ونطهوه على أهدأ نار 15 دقيقة.
  add: [water 3 cup, salt 1.5 tsp]
  timer: 15
  skill: [absorb-rice]
  cue: يختفي الماء وتلين الحبة.
- do: نتركه مغطى بعيدًا عن النار 10 دقائق، ثم نفرّقه بشوكة. ما يبقى يُبرَّد سريعًا ويؤكل في الغد.
  wait: 10
