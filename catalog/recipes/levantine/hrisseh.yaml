title: هريسة القمح اللبنانية
aliases: [هريسة عيد السيدة, هريسة عاشوراء, Hrisseh]
about: قمح ولحم يُطبخان في قدور الساحات، ويوزَّعان في عاشوراء وعيد السيدة.
course: main
serves: 8
minutes: {prep: 25, cook: 215, wait: 720}
picture: porridge cream
steps:
- do: ننقع القمح في ماء وافر 12 ساعة ونصفيه.
  add: [wheat 450 g (مقشور), water]
  wait: 720
  skill: [soak]
- do: نغلي اللحم في الماء وننزع الرغوة، ثم نضيف القمح والقرفة والغار ونطهو مغطى على نار هادئة 180 دقيقة مع التحريك أحيانًا.
  add: [bone-in-lamb 1.2 kg, water 3.5 l, cinnamon-stick 2, bay-leaf 2]
  timer: 180
  skill: [simmer, skim]
  cue: ينفصل عن العظم ويتفتح القمح.
- do: نرفع العظم والأعواد والأوراق، ونضيف الملح والكمون ونضربها بملعقة خشب على النار 20 دقيقة.
  add: [salt 1 tbsp, cumin 1 tsp]
  timer: 20
  skill: [beat-porridge]
  cue: يذوب اللحم خيوطًا.
- do: نسكبها ونضع السمن على وجهها.
  add: [ghee 4 tbsp optional]
