title: صافي مقلي
aliases: [سمك صافي, صافي بحريني, Fried Safi]
about: الصافي أحب الأسماك إلى أهل البحرين وقطر، يُقلى كاملًا ويُؤكل مع المحمر.
course: main
serves: 4
minutes: {prep: 15, cook: 16, wait: 20}
picture: whole-fish golden
steps:
- do: نقص أشواك الزعانف بحذر لأن وخزها مؤلم، ونشرّح جانبي السمك.
  add: [rabbitfish 1.2 kg (منظف)]
- do: ندعكه بالثوم والبهارات والملح ونتركه 20 دقيقة.
  add: [garlic 4 (مهروس), fish-spice 1 tbsp, turmeric 1 tsp, salt 2 tsp]
  wait: 20
  skill: [marinate]
- do: نقليه في الزيت على نار متوسطة 4 دقائق لكل وجه، ونقدمه مع الليمون.
  add: [vegetable-oil 0.5 cup, lemon 1]
  timer: 4
  skill: [pan-fry]
  cue: يقرمش ويبيض داخله.
