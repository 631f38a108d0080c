title: نافراتان كورما
aliases: [قورمة الخضار, كورما الجواهر التسع, كاري خضار بالكريمة, Navratan Korma]
about: معنى اسمها الجواهر التسع، لما تجمعه من خضار وفاكهة في صلصة بيضاء.
course: main
serves: 4
minutes: {prep: 25, cook: 35}
equipment: [خلاط]
picture: curry cream
steps:
- do: نسلق البصل والكاجو في الماء 10 دقائق، ثم نطحنهما بمائهما بعد أن يفترا.
  add: [onion 2 (مقطع), cashew 60 g or melon-seed, water 1.5 cup]
  timer: 10
  skill: [boil, blend]
  cue: يصير البصل شفافًا.
- do: نسلق الجزر والبطاطس والقرنبيط والفاصوليا الخضراء والبازلاء 8 دقائق ونصفيها.
  add: [carrot 1 (مكعبات), potato 1 (مكعبات), cauliflower 150 g (زهرات صغيرة), green-bean 100 g, green-pea 80 g]
  timer: 8
  cue: تلين دون أن تتفتت.
- do: نقلّب البهارات ومعجون الزنجبيل والثوم في السمن، ثم نضيف المطحون والملح ونحرّك على نار هادئة 8 دقائق.
  add: [cardamom 4, garam-masala 0.75 tsp, white-pepper 0.5 tsp, ginger-garlic-paste 2 tsp, ghee 2 tbsp or vegetable-oil, salt 1.5 tsp]
  timer: 8
  skill: [simmer]
  cue: تثخن الصلصة وتبقى فاتحة.
- do: نضيف الخضار والبانير والأناناس والزبيب والكريمة، ونسخّن 5 دقائق.
  add: [paneer 120 g optional, canned-pineapple 100 g (مكعبات), raisin 2 tbsp, cooking-cream 100 ml or coconut-cream]
  timer: 5
  cue: تغلّف الصلصة الخضار.
