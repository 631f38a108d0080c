title: ورقة لحمة
aliases: [ورقة اللحمة بالخضار, Egyptian Meat Parcel]
about: كان الجزار يلفها في ورقه ويرسلها إلى فرن الحي، فتنضج في عصارتها بلا ماء.
course: main
serves: 4
minutes: {prep: 25, cook: 165}
equipment: [فرن, صينية]
picture: tray-bake brown
steps:
- do: نخلط اللحم واللية بالبصل والثوم والملح والبهارات.
  add: [stewing-beef 800 g, tail-fat 60 g (مقطعة), onion 3 (شرائح), garlic 6, salt 2 tsp, meat-spice 2 tsp, black-pepper 1 tsp]
- do: نضيف البطاطس والجزر والطماطم والفلفل الحار.
  add: [potato 2 (مكعبات كبيرة), carrot 1 (حلقات), tomato 2 (أرباع), green-chili 2]
- do: نكوّم الخليط على ورق الزبدة ونطويه بإحكام، ثم نغلفه بورق الألمنيوم فلا يبقى منفذ للبخار.
  add: [baking-paper 2, foil 2]
- do: نطهوه في صينية في فرن مسخّن مسبقًا على 170 درجة 150 دقيقة دون فتح.
  timer: 150
  skill: [sealed-roast]
  cue: يتفتت اللحم بالشوكة.
- do: نشق الورقة بحذر ونحمّر الوجه على 220 درجة 12 دقيقة.
  timer: 12
  cue: تتحمر أطراف اللحم.
