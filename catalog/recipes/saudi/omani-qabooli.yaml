title: قبولي عماني
aliases: [قبولي, قبولي لحم, Omani Qabooli]
about: أرز الأعراس في عمان، بلا طماطم، لونه من البصل والبهار وفيه حمص وزبيب.
course: main
serves: 6
minutes: {prep: 20, cook: 125}
picture: rice-platter brown
steps:
- do: نحمّر البصل في السمن 15 دقيقة.
  add: [onion 3 (شرائح), ghee 4 tbsp or vegetable-oil]
  timer: 15
  skill: [saute]
  cue: يصير بنيًا.
- do: نضيف اللحم والثوم والزنجبيل والبهارات واللومي والملح والماء، ونطهو مغطى 85 دقيقة.
  add: [bone-in-lamb 1.2 kg, garlic 6, ginger 20 g, cumin 1 tbsp, cinnamon 1.5 tsp, black-pepper 1 tsp, cardamom 8, clove 5, dried-lime 2, salt 1 tbsp, water 1.6 l]
  timer: 85
  skill: [simmer]
  cue: ينفصل اللحم عن العظم.
- do: نضيف الأرز المغسول والحمص والزبيب، وحين يغلي نغطيه على نار هادئة 22 دقيقة.
  add: [basmati-rice 650 g, cooked-chickpea 200 g, raisin 60 g]
  timer: 22
  skill: [absorb-rice]
  cue: يتشرب المرق.
- do: نرش الزعفران المنقوع في ماء الورد ونغرف.
  add: [saffron pinch, rose-water 2 tbsp]
