title: كبة سماقية
aliases: [سماقية حلبية, كبة بالسماق, Kibbeh Summaqiyeh]
about: كبة حلبية تُطبخ مع الباذنجان الصغير في منقوع السماق.
course: main
serves: 6
minutes: {prep: 60, cook: 115, wait: 30}
equipment: [محضّرة طعام]
picture: stew purple oval
steps:
- do: نسلق اللحم في الماء مغطى على نار هادئة 75 دقيقة وننزع رغوته.
  add: [lamb 600 g (مكعبات), water 1.25 l]
  timer: 75
  skill: [simmer, skim]
  cue: يطرى اللحم.
- do: ننقع السماق في الماء الساخن 30 دقيقة، ثم نصفيه بمصفاة ناعمة ونحتفظ بمائه.
  add: [sumac 70 g, water 2 cup]
  wait: 30
  skill: [infuse]
  cue: يصير الماء أحمر داكنًا.
- do: نغسل البرغل ونتركه رطبًا 20 دقيقة، ثم نطحنه مع اللحم المفروم النيء والبهارات والملح وندعكه حتى يلين.
  group: للكبة
  add: [fine-bulgur 200 g, minced-beef 250 g (بلا دهن), allspice 1 tsp, salt 1 tsp]
  wait: 20
  skill: [knead]
- do: نشكّل أقراصًا صغيرة مجوفة نحشوها بقليل من اللية.
  add: [tail-fat 60 g]
  skill: [shape-kibbeh]
- do: نضيف إلى اللحم المنقوع والباذنجان مقشرًا ومعجون الطماطم والملح، ونطهو 20 دقيقة.
  group: للمرق
  add: [baby-eggplant 600 g, tomato-paste 2 tbsp, salt 1.5 tsp]
  timer: 20
  skill: [stew]
  cue: يلين الباذنجان.
- do: نضيف الكبة والثوم والنعناع المجفف ونطهو 15 دقيقة.
  add: [garlic 6 (مهروس), dried-mint 1 tbsp]
  timer: 15
  skill: [simmer]
  cue: لا أثر للون الوردي في الكبة.
