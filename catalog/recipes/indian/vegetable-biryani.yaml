title: برياني الخضار الهندي
aliases: [برياني نباتي, Vegetable Biryani]
about: برياني الولائم النباتية، تُترك خضاره نصف ناضجة لتكمل طهيها تحت الأرز.
course: main
serves: 4
minutes: {prep: 30, cook: 50, wait: 30}
picture: rice-platter yellow
steps:
- do: نغسل الأرز وننقعه 30 دقيقة.
  add: [basmati-rice 350 g]
  wait: 30
- do: نحمّر البصل في السمن 12 دقيقة ونرفع نصفه.
  add: [onion 2 (شرائح), ghee 4 tbsp or vegetable-oil]
  timer: 12
  skill: [saute]
  cue: يصير بنيًا ذهبيًا.
- do: نضيف البطاطس والجزر والقرنبيط والبازلاء مع معجون الزنجبيل والثوم والبهارات والملح والزبادي والماء، ونغطي على نار متوسطة هادئة 12 دقيقة.
  add: [potato 1 (مكعبات), carrot 2 (مكعبات), cauliflower 250 g (زهرات), green-pea 100 g, ginger-garlic-paste 1 tbsp, biryani-spice 1 tbsp, kashmiri-chili 1 tsp, salt 1.25 tsp, yogurt 150 g or coconut-milk, water 0.25 cup]
  timer: 12
  cue: تلين الخضار قليلًا.
- do: نسلق الأرز في ماء وفير مع الملح 6 دقائق ونصفيه.
  add: [salt (لماء السلق)]
  timer: 6
  skill: [boil]
  cue: يقارب النضج.
- do: نغطي الخضار بالأرز والنعناع والبصل والكاجو والزعفران المنقوع في قليل من الماء، ونكمر على أهدأ نار 18 دقيقة.
  add: [mint 20 g, cashew 30 g optional, saffron pinch]
  timer: 18
  skill: [dum]
  cue: تتفرق حبات الأرز وتنضج البطاطس.
