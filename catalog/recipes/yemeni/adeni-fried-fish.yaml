title: صيد مقلي عدني
aliases: [سمك مقلي عدني, باغة مقلية, Adeni Fried Fish]
about: الباغة سمكة عدن الشعبية، تُطلى بالبسباس والكمون وتُقلى بلا دقيق.
course: main
labels: [classic]
serves: 4
minutes: {prep: 15, cook: 16, wait: 30}
picture: whole-fish red
steps:
- do: نخلط الفلفل الأحمر والثوم والكمون والملح بالخل.
  add: [kashmiri-chili 2 tbsp, garlic 5 (مهروس), cumin 2 tsp, salt 1.5 tsp, vinegar 3 tbsp]
- do: نشرّط السمك ونطليه بالخليط، ونتركه في الثلاجة 30 دقيقة.
  add: [mackerel 1 kg (منظف)]
  wait: 30
  skill: [marinate]
- do: نقليه في الزيت على نار متوسطة 4 دقائق لكل وجه، ونقدمه مع الليمون.
  add: [vegetable-oil 0.5 cup, lime 2]
  timer: 4
  skill: [pan-fry]
  cue: يقرمش الجلد ويبيض داخله حتى الشوك.
