title: حلى الأوريو
aliases: [حلى اوريو, حلا أوريو بارد, حلى أوريو طبقات, Oreo Dessert]
about: طبقات من فتات الأوريو وكريمة الجبن، تتماسك في الثلاجة بلا فرن.
course: sweet
labels: [kids]
serves: 8
minutes: {prep: 20, wait: 240}
equipment: [مضرب كهربائي, طبق مربع ضلعه 20 سم]
picture: tray-sweet dark square
steps:
- do: ندق الأوريو بحشوته في كيس حتى يصير فتاتًا ناعمًا، ونرفع ثلثه جانبًا.
  add: [oreo-biscuit 28 or gluten-free-biscuit 300 g]
  skill: [pound]
- do: نخلط الباقي بالزبدة ونكبسه في قاع الطبق بظهر ملعقة.
  add: [butter 50 g or vegan-butter (ذائبة)]
- do: نخفق الجبن الكريمي مع الحليب المكثف حتى ينعم.
  add: [cream-cheese 250 g or vegan-cream-cheese (بحرارة الغرفة), condensed-milk 150 g or condensed-coconut-milk]
  skill: [whisk]
- do: نخفق الكريمة وحدها حتى تقف قممها، ثم نضمها إلى خليط الجبن برفق. كريمة جوز الهند تُبرَّد ليلة ويُخفق جزؤها الجامد وحده.
  add: [whipping-cream 250 ml or coconut-cream (باردة جدًا)]
  skill: [whip-cream]
- do: نفرد نصف الخليط على القاعدة وننثر نصف الفتات المحفوظ، ثم نكرر الطبقتين.
  skill: [layer]
- do: نغطي الطبق ونبرّده في الثلاجة 4 ساعات.
  wait: 240
  skill: [set]
  cue: تخرج القطعة بالسكين متماسكة الطبقات.
