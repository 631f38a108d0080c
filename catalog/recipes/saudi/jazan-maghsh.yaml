title: مغش
aliases: [مغش جيزاني, مغش لحم, Maghsh]
about: سُمّي باسم إنائه الحجري الذي يُنزل في التنور باللحم والخضار في جازان.
course: main
serves: 4
minutes: {prep: 20, cook: 150}
equipment: [فرن, قدر حجري]
picture: stew brown
steps:
- do: نضع اللحم والبصل والثوم والبهارات والملح والماء في القدر.
  add: [bone-in-lamb 1 kg, onion 2 (مفروم), garlic 4, cumin 2 tsp, black-pepper 1 tsp, cinnamon-stick 1, salt 2 tsp, water 2.5 cup]
- do: نغطيه ونطهوه في فرن مسخَّن إلى 190 درجة 100 دقيقة.
  timer: 100
  skill: [braise]
  cue: يطرى اللحم.
- do: نضيف البطاطس والبامية والكوسا والطماطم، ونعيده مغطى 50 دقيقة.
  add: [potato 2 (أرباع), okra 200 g, zucchini 1 (قطع كبيرة), tomato 3 (مفرومة)]
  timer: 50
  skill: [bake]
  cue: تلين الخضار وينفصل اللحم عن العظم.
