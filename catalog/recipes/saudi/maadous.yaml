title: معدوس
aliases: [رز معدوس, معدوس حجازي, Maadous]
about: أرز بالعدس اعتاد أهل الحجاز طبخه يوم ينزل المطر، ويعرفه أهل الخليج أيضًا.
course: main
serves: 4
minutes: {prep: 10, cook: 35, wait: 20}
picture: rice-bowl yellow
steps:
- do: نغسل الأرز والعدس وننقعهما 20 دقيقة.
  add: [basmati-rice 350 g, red-lentil 175 g]
  wait: 20
  skill: [soak]
- do: نشوّح البصل والثوم في الزيت 9 دقائق.
  add: [onion 2 (مفروم), garlic 3, vegetable-oil 4 tbsp]
  timer: 9
  skill: [saute]
  cue: يصير البصل ذهبيًا.
- do: نضيف الأرز والعدس والبهارات والملح والماء، وحين يغلي نغطيه على نار هادئة 22 دقيقة.
  add: [cumin 1.5 tsp, turmeric 0.5 tsp, cardamom 3, salt 2 tsp, water 850 ml]
  timer: 22
  skill: [absorb-rice]
  cue: يجف الماء ويلين العدس.
