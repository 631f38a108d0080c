title: الدجاج المعمّر بالشعرية الصينية
aliases: [دجاج معمر مغربي, Moroccan Stuffed Chicken with Vermicelli]
about: دجاجة الضيوف في المدن المغربية، تُحشى بشعيرية الأرز المشرملة مع الكبدة والزيتون.
course: main
labels: [guests]
serves: 5
minutes: {prep: 40, cook: 110, wait: 8}
equipment: [فرن]
picture: roast golden
steps:
- do: نخلط الثوم والكزبرة الخضراء والليمون المخلل والبهارات والملح وزيت الزيتون، ونحتفظ بثلث الخليط للحشوة وندهن الدجاجة بالباقي.
  add: [garlic 6 (مهروس), cilantro 1 (مفرومة), preserved-lemon 1 (مفروم), ground-ginger 2 tsp, turmeric 1 tsp, paprika 1 tsp, salt 1.25 tsp, olive-oil 5 tbsp, chicken 1.6 kg]
  skill: [marinate]
- do: ننقع شعيرية الأرز في ماء ساخن 8 دقائق، ثم نصفيها ونقصّها.
  add: [rice-vermicelli 120 g, water]
  wait: 8
- do: نشوّح الكبدة مع الخليط المحفوظ 10 دقائق، ثم نخلطها بالشعيرية والزيتون.
  add: [chicken-liver 150 g (مكعبات), green-olive 80 g (حلقات)]
  timer: 10
  skill: [saute]
  cue: لا أثر للون الوردي في الكبدة.
- do: نحشو الدجاجة دون ضغط، ونخيط فتحتها ونربط فخذيها بالخيط. نحفظ ما فاض من الحشوة في الثلاجة، ونسخّنه جيدًا بقليل من المرق عند التقديم.
  add: [twine]
  skill: [stuff-whole]
- do: نضعها في قدر فوق البصل مع الماء، ونطهوها مغطاة على نار هادئة 80 دقيقة مع قلبها.
  add: [onion 3 (مفروم), water 300 ml]
  timer: 80
  skill: [braise]
  cue: يبلغ الفخذ ووسط الحشوة 74 درجة.
- do: نحمّرها في فرن مسخَّن إلى 220 درجة 20 دقيقة ونغلي المرق في الأثناء، ثم ننزع الخيط ونقدمها فوقه.
  timer: 20
  skill: [roast]
  cue: يذهّب الجلد ويثخن المرق.
