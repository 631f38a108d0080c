title: كبة بالكشك
aliases: [كبة كشكية, Kibbeh bil Kishk]
about: طبخة شتاء البقاع، أقراص كبة تُسلق في حساء الكشك بالقاورما.
course: main
serves: 5
minutes: {prep: 50, cook: 40, wait: 20}
equipment: [محضّرة طعام]
picture: soup cream oval
steps:
- do: نغسل البرغل ونتركه رطبًا 20 دقيقة، ثم نطحنه مع اللحم والبهارات والملح وندعكه.
  group: للكبة
  add: [fine-bulgur 200 g, minced-beef 250 g (بلا دهن), kibbeh-spice 1.5 tsp, salt 0.75 tsp]
  wait: 20
  skill: [knead]
- do: نشكّل أقراصًا صغيرة مجوفة، ونحشوها بالقاورما والنعناع المجفف.
  add: [qawarma 100 g, dried-mint 1 tsp]
  skill: [shape-kibbeh]
- do: نذبّل البصل والثوم والملفوف في القاورما 8 دقائق.
  group: للحساء
  add: [onion 1 (مفروم), garlic 5, cabbage 200 g (مفروم), qawarma 50 g or olive-oil 3 tbsp]
  timer: 8
  skill: [saute]
  cue: يلين الملفوف.
- do: نضيف الكشك ثم الماء بالتدريج، ونحرّك على نار متوسطة 10 دقائق.
  add: [kishk 160 g, water 1.75 l]
  timer: 10
  cue: يغلي دون تكتل.
- do: نسقط الكبة ونطهوها على نار هادئة 18 دقيقة.
  timer: 18
  skill: [simmer]
  cue: لا أثر للون الوردي في داخلها.
