title: كبة سفرجلية
aliases: [سفرجلية, كبة بالسفرجل, Kibbeh Safarjaliyeh]
about: طبخة الخريف في حلب، سفرجل ولحم وكبة في مرق رمان بين الحلو والحامض.
course: main
serves: 6
minutes: {prep: 60, cook: 125, wait: 20}
equipment: [محضّرة طعام]
picture: stew red oval
steps:
- do: نغلي اللحم في الماء وننزع الرغوة، ثم نطهوه مغطى على نار هادئة 70 دقيقة.
  add: [lamb 600 g (مكعبات), water 1.25 l]
  timer: 70
  skill: [simmer, skim]
  cue: يقارب النضج.
- do: نغسل البرغل ونتركه رطبًا 20 دقيقة، ثم نطحنه مع اللحم المفروم النيء والبهارات والملح وندعكه.
  group: للكبة
  add: [fine-bulgur 200 g, minced-beef 250 g (بلا دهن), allspice 1 tsp, salt 1 tsp]
  wait: 20
  skill: [knead]
- do: نشكّل أقراصًا صغيرة مجوفة، ونضع في كل قرص فتاتة لية ونغلقه.
  add: [tail-fat 60 g]
  skill: [shape-kibbeh]
- do: نضيف إلى القدر السفرجل قطعًا مقشرة بلا بذور وعصير الرمان ومعجون الطماطم والسكر والملح، ونطهو 30 دقيقة.
  group: للمرق
  add: [quince 800 g, pomegranate-juice 750 ml, tomato-paste 1 tbsp, sugar 2 tbsp, salt 1.5 tsp]
  timer: 30
  skill: [stew]
  cue: يلين السفرجل دون أن يتفتت.
- do: نضيف الكبة والثوم والنعناع المجفف، ونطهو على نار هادئة 15 دقيقة.
  add: [garlic 5 (مهروس), dried-mint 1 tbsp]
  timer: 15
  skill: [simmer]
  cue: لا أثر للون الوردي في الكبة.
