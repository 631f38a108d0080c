title: مالوريدوس بالزعفران واللحم
aliases: [نيوكيتي سردي, Malloreddus]
about: أصداف سميد مخططة من سردينيا، وصلصتها هنا لحم غنم ببذور الشمر.
course: main
serves: 4
minutes: {prep: 60, cook: 55, wait: 30}
picture: short-pasta orange
steps:
- do: ننقع الزعفران في الماء الدافئ ونعجن به السميد حتى ينعم، ونغطيه 30 دقيقة.
  add: [saffron pinch, water 175 ml, fine-semolina 350 g]
  wait: 30
  skill: [knead]
- do: نفتله حبالًا رفيعة ونقطعها بطول 1.5 سم، ونضغط كل قطعة بالإبهام على ظهر شوكة لتلتف وتتخطط.
  skill: [fresh-pasta]
- do: نحمّر البصل واللحم وبذور الشمر في زيت الزيتون على نار عالية 10 دقائق.
  add: [onion 1 (مفروم), minced-lamb 300 g, fennel-seed 1 tsp, olive-oil 2 tbsp]
  timer: 10
  skill: [brown]
  cue: لا أثر للون الوردي.
- do: نضيف الطماطم المصفاة والماء والملح ونطهو على نار هادئة 35 دقيقة والقدر نصف مغطى.
  add: [passata 500 g, water 120 ml, salt 1 tsp]
  timer: 35
  skill: [simmer]
  cue: تثخن الصلصة.
- do: نسلق الأصداف في ماء مغلي مملح 6 دقائق، ونقلّبها في الصلصة مع البيكورينو.
  add: [pecorino 70 g optional]
  timer: 6
  skill: [boil-pasta]
  cue: تطفو وينضج قلبها.
