title: كشري إسكندراني
aliases: [كشري أصفر, كشري بالعدس الأصفر, Alexandrian Yellow Koshari]
about: كشري البيوت في الإسكندرية، أرز وعدس أصفر في قدر واحدة بلا معكرونة ولا صلصة.
course: main
serves: 4
minutes: {prep: 10, cook: 35, wait: 5}
picture: rice-bowl yellow
steps:
- do: نغسل الأرز والعدس معًا حتى يصفو ماؤهما ونصفيهما.
  add: [short-grain-rice 2 cup, red-lentil 1 cup]
- do: نشوّح البصل في الزيت على نار متوسطة 10 دقائق، ونرفع نصفه للتزيين.
  add: [onion 2 (شرائح), vegetable-oil 4 tbsp]
  timer: 10
  skill: [saute]
  cue: يصير ذهبيًا.
- do: نضيف الأرز والعدس والكمون والكركم والملح والماء الساخن، وحين يغلي نغطيه على نار هادئة 22 دقيقة.
  add: [cumin 1.5 tsp, turmeric 0.5 tsp, salt 2 tsp, water 4 cup]
  timer: 22
  skill: [absorb-rice]
  cue: يجف الماء ويلين العدس.
- do: نتركه مغطى 5 دقائق، ثم نقلّبه بشوكة ونزيّنه بالبصل.
  wait: 5
