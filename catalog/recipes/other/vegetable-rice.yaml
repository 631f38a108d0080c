title: أرز بالخضار
aliases: [رز بالخضار, رز أصفر بالخضار, رز بالبسلة والجزر, Vegetable Rice]
about: أرز أصفر بالبازلاء والجزر يُطبخ في قدر واحدة.
course: side
labels: [classic, kids]
serves: 4
minutes: {prep: 10, cook: 28, wait: 25}
picture: rice-platter yellow
steps:
- do: نغسل الأرز وننقعه 20 دقيقة، ثم نصفيه.
  add: [basmati-rice 1.5 cup]
  wait: 20
  skill: [soak]
- do: نشوّح البصل والجزر في الزيت على نار متوسطة 7 دقائق.
  add: [onion 1 (مفروم), carrot 2 (مكعبات صغيرة), vegetable-oil 3 tbsp]
  timer: 7
  skill: [saute]
  cue: يشفّ البصل ويبدأ الجزر يلين.
- do: نضيف البازلاء والذرة والكركم والكمون والملح والأرز، ثم الماء. حين يغلي نغطي القدر ونتركها على نار هادئة 17 دقيقة.
  add: [green-pea 150 g, corn 100 g optional, turmeric 0.5 tsp, cumin 0.5 tsp, salt 1.25 tsp, water 2.25 cup (ساخن)]
  timer: 17
  skill: [absorb-rice]
  cue: يتشرب الأرز الماء كله وتلين حبته.
- do: نتركه مغطى بعيدًا عن النار 5 دقائق، ثم نقلّبه بالشوكة لتتوزع الخضار.
  wait: 5
