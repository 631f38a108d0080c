title: بيسي بيلي بات
aliases: [أرز بالعدس والخضار الهندي, Bisi Bele Bath]
about: معنى اسمه أرز العدس الساخن، وهو طبق كارناتاكا الحامض بالقرفة والتمر الهندي.
course: main
serves: 5
minutes: {prep: 25, cook: 60}
equipment: [مطحنة بهارات]
picture: porridge orange
steps:
- do: ننقع التمر الهندي في ماء ساخن يغمره ونتركه جانبًا. نغسل العدس والأرز ونطهوهما في الماء مع الكركم بغطاء موارب على نار هادئة 45 دقيقة، ونحرّك أحيانًا ونزيد ماء ساخنًا إن جف.
  add: [tamarind 25 g (لب بلا بذور), toor-dal 150 g, rice 200 g, water 1.6 l, turmeric 0.5 tsp]
  timer: 45
  skill: [simmer]
  cue: تُهرس الحبة بسهولة.
- do: نحمّص البهارات الصحيحة وجوز الهند 4 دقائق ثم نطحنها.
  add: [coriander-seed 2 tbsp, dried-chili 5, cinnamon-stick 1, clove 3, fenugreek-seed 0.25 tsp, desiccated-coconut 3 tbsp]
  timer: 4
  skill: [toast]
  cue: يشقرّ جوز الهند.
- do: نمرس التمر الهندي في نقيعه ونصفيه في قدر، ونسلق فيه الجزر والفاصوليا الخضراء والبازلاء مع الماء والجاجري والملح 12 دقيقة.
  add: [carrot 2 (مكعبات), green-bean 120 g (مقطعة), green-pea 100 g, water 1.75 cup, jaggery 2 tsp, salt 2.25 tsp]
  timer: 12
  skill: [boil]
  cue: تلين الخضار.
- do: نضيف الخضار بمائها والبهارات المطحونة إلى الأرز، ونحرّك على نار هادئة 8 دقائق.
  timer: 8
  cue: يصير الخليط لينًا يسيل ببطء.
- do: نقلي بذور الخردل والكاجو وورق الكاري في السمن دقيقتين، ونصبها فوقه.
  add: [mustard-seed 1 tsp, cashew 25 g optional, curry-leaf 12, ghee 3 tbsp or vegetable-oil]
  timer: 2
  skill: [tasha]
  cue: تفرقع البذور.
