title: رز كابلي حجازي
aliases: [كابلي, رز كابلي, Hijazi Kabli Rice]
about: أرز مناسبات الحجاز، يأخذ لونه من البصل المحمّر وعطره من قشر البرتقال.
course: main
labels: [classic, guests]
serves: 6
minutes: {prep: 25, cook: 130}
picture: rice-platter brown
steps:
- do: نحمّر البصل في الزيت على نار متوسطة 20 دقيقة.
  add: [onion 4 (شرائح), vegetable-oil 0.5 cup]
  timer: 20
  skill: [caramelise-onions]
  cue: يصير بنيًا غامقًا.
- do: نضيف اللحم والثوم والبهارات والطماطم والملح والماء، ونطهو مغطى 85 دقيقة.
  add: [bone-in-lamb 1.3 kg, garlic 4, cumin 2 tsp, cinnamon 1 tsp, cardamom 8, black-pepper 1 tsp, tomato 2 (مبشورة), salt 1 tbsp, water 1.5 l]
  timer: 85
  skill: [simmer]
  cue: ينفصل اللحم عن العظم.
- do: نضيف الأرز المغسول وعصير البرتقال وبشره، وحين يغلي نغطيه على نار هادئة 22 دقيقة.
  add: [basmati-rice 700 g, orange-juice 0.5 cup, orange-zest 1 tbsp]
  timer: 22
  skill: [absorb-rice]
  cue: يتشرب المرق.
- do: نغرفه وننثر الزبيب واللوز.
  add: [raisin 50 g, almond 50 g optional (محمص)]
