title: بسكويت الشوفان بالزبيب
aliases: [كوكيز الشوفان, بسكوت شوفان, Oatmeal Cookies]
about: بسكويت طري القلب بالقرفة، يُخلط بملعقة في وعاء واحد.
course: sweet
labels: [classic, kids]
serves: 8
minutes: {prep: 15, cook: 14}
equipment: [فرن]
picture: biscuits brown disc
steps:
- do: نخلط الزبدة والسكر البني والبيض.
  add: [butter 100 g (لينة) or coconut-oil 85 g, brown-sugar 110 g, egg 1]
- do: نضيف الشوفان والدقيق والقرفة والبيكربونات والملح والزبيب.
  add: [oat 150 g, flour 90 g, cinnamon 1 tsp, baking-soda 0.5 tsp, salt 0.25 tsp, raisin 80 g]
- do: نضع العجين أكوامًا متباعدة على ورق زبدة ونبسطها قليلًا، ونخبزها في فرن مسخّن على 175 درجة 14 دقيقة.
  add: [baking-paper]
  timer: 14
  skill: [bake]
  cue: تصير حوافها ذهبية.
