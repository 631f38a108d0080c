title: مظبي الدجاج
aliases: [مضبي, مظبي دجاج, Chicken Madhbi]
about: دجاج مفرود يُشوى على حجارة ملساء محمّاة بالجمر، على طريقة بادية حضرموت والمهرة.
course: main
labels: [classic, guests]
serves: 4
minutes: {prep: 20, cook: 65, wait: 60}
equipment: [شواية فحم, حجارة شواء]
picture: grill golden
steps:
- do: نشق الدجاج من الظهر ونفرده، وندعكه بالملح والبهارات والزيت، ونتركه في الثلاجة ساعة.
  group: للدجاج
  add: [chicken 1.4 kg, salt 2 tsp, cumin 1 tsp, black-pepper 1 tsp, turmeric 0.5 tsp, vegetable-oil 2 tbsp]
  wait: 60
  skill: [marinate]
- do: نحمّي حجارة شواء جافة فوق الفحم في الهواء الطلق، ونشوي الدجاج عليها 20 دقيقة لكل وجه.
  add: [charcoal 1 kg]
  timer: 20
  skill: [grill]
  cue: يتحمر الجلد وتبلغ حرارة الفخذ 74 درجة.
- do: نشوّح البصل في الزيت مع الهيل والقرفة 6 دقائق.
  group: للأرز
  add: [onion 1 (مفروم), vegetable-oil 2 tbsp, cardamom 4, cinnamon-stick 1]
  timer: 6
  skill: [saute]
  cue: يصفر البصل.
- do: نضيف الأرز المغسول والماء والملح، وحين يغلي نغطيه على نار هادئة 18 دقيقة، ثم نقدم الدجاج فوقه.
  add: [basmati-rice 400 g, water 700 ml, salt 1.5 tsp]
  timer: 18
  skill: [absorb-rice]
  cue: يجف الماء وتنفصل الحبات.
