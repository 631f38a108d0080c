title: مشوي الكنعد العماني
aliases: [مشواي, مشوي عماني, Mashuai]
about: كنعد مشوي مع أرز بالليمون، من أطباق الساحل العماني.
course: main
serves: 4
minutes: {prep: 20, cook: 45, wait: 30}
equipment: [شواية]
picture: fillet golden
steps:
- do: ندهن السمك بالثوم والبهارات والملح والزيت، ونتركه في الثلاجة 30 دقيقة.
  group: للسمك
  add: [kingfish 900 g, garlic 4 (مهروس), cumin 2 tsp, turmeric 0.5 tsp, ground-dried-lime 2 tsp, salt 1.5 tsp, vegetable-oil 2 tbsp]
  wait: 30
  skill: [marinate]
- do: نشوّح البصل والهيل في الزيت 6 دقائق.
  group: للأرز
  add: [onion 1 (مفروم), cardamom 4, vegetable-oil 2 tbsp]
  timer: 6
  skill: [saute]
  cue: يصفر البصل.
- do: نضيف الأرز المغسول والماء والملح، ونغطيه على نار هادئة 20 دقيقة، ثم نرش عصير الليمون.
  add: [basmati-rice 400 g, water 680 ml, salt 1.5 tsp, lime-juice 4 tbsp]
  timer: 20
  skill: [absorb-rice]
  cue: يتفلفل.
- do: نشوي السمك على نار متوسطة 6 دقائق لكل وجه ونقدمه فوق الأرز.
  timer: 6
  skill: [grill]
  cue: ينفصل عن الشوكة الوسطى.
