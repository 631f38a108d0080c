title: تهري البطاطس
aliases: [تهاري, أرز أصفر بالبطاطس الهندي, Aloo Tehri]
about: أرز أصفر بالبطاطس وزيت الخردل، غداء البيوت السريع في أوتار براديش.
course: main
serves: 4
minutes: {prep: 15, cook: 35, wait: 20}
picture: rice-platter yellow
steps:
- do: نغسل الأرز وننقعه 20 دقيقة ثم نصفيه.
  add: [basmati-rice 300 g]
  wait: 20
- do: نحمّر البطاطس والقرنبيط والبصل مع الكمون في زيت الخردل 10 دقائق.
  add: [potato 3 (أرباع صغيرة), cauliflower 200 g (زهرات), onion 1 (شرائح), cumin-seed 1 tsp, mustard-oil 4 tbsp]
  timer: 10
  skill: [brown]
  cue: تتنقّط الخضار بالذهبي.
- do: نضيف معجون الزنجبيل والثوم والطماطم والبهارات والملح ونقلّب 5 دقائق.
  add: [ginger-garlic-paste 1 tbsp, tomato 2 (مفرومة), turmeric 1 tsp, chili-powder 0.5 tsp, garam-masala 1 tsp, salt 1.75 tsp]
  timer: 5
  cue: تلين الطماطم.
- do: نضيف الأرز والبازلاء والماء، وحين يغلي نغطيه على نار هادئة 17 دقيقة.
  add: [green-pea 100 g, water 560 ml]
  timer: 17
  skill: [absorb-rice]
  cue: يجف الماء وتنضج البطاطس.
