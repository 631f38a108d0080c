title: مسقعة مصرية
aliases: [مسقعة بالخل والثوم, مسقعة قرديحي, مصقعة, Egyptian Mesaqaa]
about: باذنجان وفلفل مقليان في صلصة بالخل والثوم، تؤكل باردة كما تؤكل ساخنة.
course: main
labels: [classic]
serves: 4
minutes: {prep: 20, cook: 50, wait: 20}
picture: stew red
steps:
- do: نقطّع الباذنجان حلقات ونرشه بالملح، ونتركه 20 دقيقة ثم نجففه.
  add: [eggplant 1 kg, salt 1 tsp]
  wait: 20
- do: نقليه في زيت غزير على 180 درجة 3 دقائق لكل وجه، ثم نقلي الفلفل الرومي والفلفل الحار حتى يذبلا.
  add: [vegetable-oil, green-bell-pepper 2 (شرائح), green-chili 2 (مشقوق)]
  timer: 3
  skill: [deep-fry]
  cue: يصير الباذنجان ذهبيًا.
- do: نشوّح الثوم في قليل من زيت القلي، ونضيف الخل والطماطم والكمون والملح، ونسبّكها 12 دقيقة.
  add: [garlic 8 (مهروس), vinegar 2 tbsp, tomato 6 (معصورة), cumin 1 tsp, salt 0.75 tsp]
  timer: 12
  skill: [reduce]
  cue: تثخن الصلصة.
- do: نضيف الباذنجان والفلفل ونتركها على نار هادئة 12 دقيقة.
  timer: 12
  cue: يتشرب الباذنجان الصلصة.
