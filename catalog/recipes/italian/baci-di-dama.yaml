title: باتشي دي داما بالبندق
aliases: [بسكويت البندق بالشوكولاتة, Baci di Dama]
about: قبتان من بسكويت البندق تجمعهما الشوكولاتة، من تورتونا في بيمونتي.
course: sweet
serves: 8
minutes: {prep: 35, cook: 22, wait: 60}
equipment: [فرن, مطحنة]
picture: biscuits golden ball
steps:
- do: نطحن البندق مع السكر، ونفركه بالدقيق والزبدة حتى يتجمع.
  add: [hazelnut 130 g (محمص), sugar 100 g, flour 140 g or rice-flour, butter 110 g or vegan-butter (باردة)]
  skill: [blend, rub-in]
- do: نكوّره كرات قطرها 2 سم، ونصفّها في صينية مبطنة بورق الزبدة ونبرّدها ساعة.
  add: [baking-paper 1]
  wait: 60
  skill: [shape-balls]
- do: نخبزها متباعدة في فرن مسخّن مسبقًا على 155 درجة 20 دقيقة، ولا نلمسها حتى تبرد.
  timer: 20
  skill: [bake]
  cue: تصير قبابًا ذهبية فاتحة.
- do: نذيب الشوكولاتة على بخار خفيف، ونلصق بها كل حبتين.
  add: [dark-chocolate 80 g]
  skill: [melt]
  cue: تتماسك بين الحبتين.
