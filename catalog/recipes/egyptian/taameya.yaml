title: طعمية
aliases: [فلافل مصرية, طعمية بالفول, Taameya, Egyptian Falafel]
about: تُصنع من الفول المدشوش والكراث لا من الحمص، فيأتي قلبها أخضر هشًا.
course: breakfast
labels: [classic]
serves: 6
minutes: {prep: 30, cook: 20, wait: 600}
equipment: [محضرة طعام]
picture: fritters brown disc
steps:
- do: ننقع الفول المدشوش في ماء وفير في الثلاجة 10 ساعات، ثم نصفيه جيدًا ولا نسلقه.
  add: [split-fava-bean 400 g]
  wait: 600
  skill: [soak]
- do: نفرمه مع الكراث والكزبرة الخضراء والبقدونس والبصل والثوم حتى يصير عجينة ناعمة الحبيبات.
  add: [baladi-leek 150 g, cilantro 1, parsley 0.5, onion 1, garlic 5]
  skill: [blend]
- do: نضيف الملح والكمون والبيكربونات، ونخفق العجينة حتى تخف ويفتح لونها.
  add: [salt 2 tsp, cumin 2 tsp, baking-soda 0.5 tsp]
  skill: [whisk]
- do: نشكّلها أقراصًا رقيقة بيد مبللة، ونلمس وجهها بالسمسم والكزبرة المجروشة.
  add: [sesame 3 tbsp optional, coriander-seed 2 tbsp]
- do: نقليها في زيت غزير على 175 درجة 3 دقائق لكل وجه.
  add: [vegetable-oil]
  timer: 3
  skill: [deep-fry]
  cue: القرص بني مقرمش وناضج من الداخل.
