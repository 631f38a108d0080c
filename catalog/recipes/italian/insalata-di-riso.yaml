title: سلطة الأرز الإيطالية
aliases: [سلطة رز بالتونة, Insalata di Riso]
about: غداء أيام الحر في إيطاليا، تُحضَّر صباحًا وتؤكل باردة.
course: salad
serves: 6
minutes: {prep: 15, cook: 20, wait: 60}
picture: rice-bowl white
steps:
- do: نسلق الأرز في ماء وفير مملح 16 دقيقة، ونضيف البازلاء في آخرها. نصفيه ونشطفه بماء بارد.
  add: [parboiled-rice 300 g, green-pea 120 g, water, salt]
  timer: 16
  skill: [boil, drain]
  cue: تنضج الحبات وتبقى منفصلة.
- do: نخلطه بالتونة والطماطم والزيتون والخيار المخلل والإمنتال وزيت الزيتون.
  add: [canned-tuna 200 g, cherry-tomato 200 g (أرباع), green-olive 70 g, pickled-cucumber 80 g (مكعبات), emmental 100 g optional (مكعبات), olive-oil 4 tbsp]
  skill: [dress]
- do: نبرّده في الثلاجة ساعة، ونزينه بالبيض المسلوق.
  add: [boiled-egg 2 optional]
  wait: 60
