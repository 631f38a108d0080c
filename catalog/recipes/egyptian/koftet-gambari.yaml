title: كفتة الجمبري
aliases: [كفتة جمبري بورسعيدي, Port Said Shrimp Kofta]
about: جمبري صغير يُفرم مع الأرز والخضرة، من أكلات بورسعيد ودمياط والبرلس.
course: main
serves: 5
minutes: {prep: 30, cook: 40}
equipment: [محضرة طعام]
picture: meatballs red disc
steps:
- do: نفرم الجمبري مع دقيق الأرز والبصل والثوم والشبت والكزبرة الخضراء والكمون والملح.
  add: [shrimp 500 g (مقشر ومجفف), rice-flour 1 cup, onion 1 (معصور), garlic 4, dill 0.5, cilantro 1, cumin 2 tsp, salt 1 tsp]
  skill: [blend]
- do: نشكّله أقراصًا صغيرة بيد مبللة، ونحمّرها في الزيت 3 دقائق لكل وجه.
  add: [vegetable-oil 6 tbsp]
  timer: 3
  skill: [shape-balls, pan-fry]
  cue: تصير ذهبية.
- do: نحمّر البصل في الزيت الباقي 10 دقائق.
  add: [onion 2 (مفروم)]
  timer: 10
  cue: يصير بنيًا فاتحًا.
- do: نضيف الطماطم والماء والملح، وحين تغلي نضع الأقراص ونتركها على نار هادئة 18 دقيقة.
  add: [passata 1.5 cup, water 2 cup, salt 0.75 tsp]
  timer: 18
  skill: [simmer]
  cue: تنتفخ وتنضج من الداخل.
