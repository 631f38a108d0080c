title: باستا أماتريتشانا
aliases: [مكرونة اماتريشانا, بوكاتيني أماتريتشانا, Pasta Amatriciana]
about: تُنسب إلى بلدة أماتريتشي الجبلية، وهي هنا باللحم البقري المقدد.
course: main
serves: 4
minutes: {prep: 10, cook: 25}
picture: long-pasta red
steps:
- do: نحمّر اللحم المقدد في زيت الزيتون مع الفلفل المجروش على نار متوسطة 6 دقائق، ثم نرفعه.
  add: [beef-bacon 150 g (أصابع), olive-oil 3 tbsp, chili-flakes 0.5 tsp]
  timer: 6
  skill: [brown]
  cue: يقرمش ويسيل دهنه.
- do: نطهو الطماطم في الدهن نفسه 15 دقيقة.
  add: [canned-tomato 500 g (مهروسة)]
  timer: 15
  skill: [reduce]
  cue: تثخن وتلمع.
- do: في الأثناء نسلق السباغيتي في ماء مغلي مملح 9 دقائق.
  add: [spaghetti 400 g or gluten-free-pasta, water, salt]
  timer: 9
  skill: [boil-pasta]
  cue: تلين وتبقى متماسكة.
- do: نقلّبها في الصلصة مع اللحم بعيدًا عن النار، ونضيف البيكورينو.
  add: [pecorino 70 g optional]
