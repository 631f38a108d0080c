title: غارام ماسالا منزلية
aliases: [جرام ماسالا, بهارات هندية, قرام مسالا, Homemade Garam Masala]
about: معناها الخلطة الدافئة، وتُرش غالبًا في آخر الطبخ ليبقى عطرها.
course: sauce
serves: 30
minutes: {prep: 10, cook: 5, wait: 15}
equipment: [مطحنة بهارات]
picture: sauce brown
steps:
- do: نحمّص البهارات الصحيحة في مقلاة جافة على نار هادئة 5 دقائق مع التحريك.
  add: [coriander-seed 4 tbsp, cumin-seed 3 tbsp, black-peppercorn 1 tbsp, cardamom 20, black-cardamom 4, clove 20, cinnamon-stick 3, bay-leaf 3]
  timer: 5
  skill: [toast]
  cue: تفوح رائحتها دون أن تدخّن.
- do: نفردها في طبق 15 دقيقة لتبرد.
  wait: 15
- do: نطحنها ناعمة مع جوزة الطيب والبسباسة، ونحفظها في برطمان محكم بعيدًا عن الضوء.
  add: [nutmeg 1 tsp, mace 1 tsp]
