title: كبسة دجاج
aliases: [كبسة الدجاج, كبسة حمراء, Chicken Kabsa]
about: أكثر الكبسات طبخًا في البيوت، يُسلق دجاجها في الكشنة ثم يُحمَّر في الفرن.
course: main
labels: [classic, guests]
serves: 4
minutes: {prep: 20, cook: 75, wait: 20}
equipment: [فرن]
picture: rice-platter red
steps:
- do: نغسل الأرز وننقعه 20 دقيقة.
  add: [basmati-rice 500 g]
  wait: 20
  skill: [soak]
- do: نشوّح البصل في الزيت مع الهيل والقرفة والقرنفل واللومي 8 دقائق.
  add: [onion 2 (مفروم), vegetable-oil 4 tbsp, cardamom 5, cinnamon-stick 1, clove 4, dried-lime 2]
  timer: 8
  skill: [saute]
  cue: يصير البصل ذهبيًا.
- do: نضيف الدجاج والثوم والزنجبيل والبهارات والطماطم ومعجونها، ونقلب 8 دقائق.
  add: [chicken 1.1 kg (أرباع), garlic 3, ginger 10 g, kabsa-spice 1 tbsp, tomato 3 (مبشورة), tomato-paste 2 tbsp]
  timer: 8
  skill: [brown]
  cue: تثخن الصلصة.
- do: نضيف الماء والملح ونطهو مغطى على نار متوسطة 30 دقيقة.
  add: [water 900 ml, salt 2.5 tsp]
  timer: 30
  skill: [simmer]
  cue: تخرج من الفخذ عصارة صافية.
- do: نرفع الدجاج، ونضيف الأرز المصفى والفلفل الحار. حين يغلي نغطيه على نار هادئة 20 دقيقة.
  add: [green-chili 2]
  timer: 20
  skill: [absorb-rice]
  cue: يتشرب الأرز المرق.
- do: نحمّر الدجاج تحت شواية الفرن 7 دقائق ونضعه فوق الأرز.
  timer: 7
  skill: [broil]
  cue: يتحمر الجلد.
