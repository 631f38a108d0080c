title: أوبما
aliases: [أبما, سميد مالح هندي, Rava Upma]
about: سميد محمّص يُطبخ مالحًا مع الخردل والزنجبيل، فطور سريع في جنوب الهند.
course: breakfast
serves: 4
minutes: {prep: 10, cook: 20}
picture: porridge cream
steps:
- do: نحمّص السميد على نار هادئة 5 دقائق ونرفعه.
  add: [semolina 200 g]
  timer: 5
  skill: [toast]
  cue: تفوح رائحته دون أن يتلوّن.
- do: نقلي بذور الخردل والكاجو في السمن، ثم البصل والزنجبيل والفلفل الأخضر وورق الكاري، ويستغرق ذلك كله 6 دقائق.
  add: [mustard-seed 1 tsp, cashew 25 g optional, ghee 3 tbsp or vegetable-oil, onion 1 (مفروم), ginger 10 g, green-chili 2, curry-leaf 10]
  timer: 6
  skill: [saute]
  cue: يصير البصل شفافًا.
- do: نغلي معها الماء والملح، ونسكب السميد خيطًا مع التحريك، ونغطي على أهدأ نار 4 دقائق، ثم نضيف عصير الليمون.
  add: [water 3 cup, salt 1.25 tsp, lemon-juice 1 tbsp]
  timer: 4
  cue: يتشرب الماء وينتفش.
