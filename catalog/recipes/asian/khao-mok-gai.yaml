title: برياني تايلندي بالدجاج
aliases: [خاو موك غاي, Khao Mok Gai]
about: أرز أعياد مسلمي تايلاند، ومعنى اسمه الدجاج المدفون في الأرز.
course: main
serves: 4
minutes: {prep: 20, cook: 42, wait: 60}
picture: rice-platter yellow
steps:
- do: نتبل الدجاج بالزبادي والكاري والكركم والثوم والزنجبيل والملح، ونبرّده ساعة.
  add: [chicken-thigh 800 g, yogurt 100 g or coconut-milk, curry-powder 1.5 tbsp, turmeric 1 tsp, garlic 4, ginger 15 g, salt 2 tsp]
  wait: 60
  skill: [marinate]
- do: نحمّر الشالوت في الزيت 7 دقائق ونرفعه.
  add: [shallot 5 (شرائح), vegetable-oil 4 tbsp]
  timer: 7
  cue: يصير ذهبيًا.
- do: نحمّر الدجاج في القدر نفسه 5 دقائق لكل وجه.
  timer: 5
  skill: [brown]
  cue: يتحمر الجلد.
- do: نضيف الأرز المغسول والبهارات والماء وندفن فيه الدجاج، وحين يغلي نطهوه مغطى على نار هادئة 25 دقيقة، ونزيّنه بالشالوت.
  add: [jasmine-rice 400 g, cardamom 4, cinnamon-stick 1, water 560 ml]
  timer: 25
  skill: [absorb-rice]
  cue: يجف الأرز ويبلغ الدجاج 74 درجة.
