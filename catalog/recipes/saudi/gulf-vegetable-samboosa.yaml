title: سمبوسة خضار خليجية
aliases: [سمبوسة خضار, سمبوسة بطاط, Gulf Vegetable Samboosa]
about: مثلثات البطاطس والبازلاء التي تُباع ساخنة مع الكرك في الكويت والبحرين.
course: side
labels: [classic, ramadan]
serves: 6
minutes: {prep: 40, cook: 35}
picture: turnovers golden triangle
steps:
- do: نشوّح البصل في الزيت 5 دقائق.
  add: [onion 1 (مفروم), vegetable-oil 2 tbsp]
  timer: 5
  skill: [saute]
  cue: يذبل.
- do: نضيف البطاطس والجزر والبازلاء والبهارات والملح والماء، ونغطي 15 دقيقة، ثم نضيف الكزبرة الخضراء ونبرّد.
  add: [potato 3 (مكعبات دقيقة), carrot 1 (مبشور), green-pea 120 g, gulf-spice 2 tsp, turmeric 0.5 tsp, salt 1 tsp, water 0.5 cup, cilantro 0.5]
  timer: 15
  skill: [simmer]
  cue: تلين وتجف.
- do: نحشو الرقائق ونطويها مثلثات، ونلصقها بالدقيق المعجون بالماء.
  add: [samosa-wrapper 24, flour 2 tbsp, water 3 tbsp]
  skill: [seal-pastry]
- do: نقليها في زيت على 175 درجة 4 دقائق لكل دفعة.
  add: [vegetable-oil]
  timer: 4
  skill: [deep-fry]
  cue: تصير ذهبية.
