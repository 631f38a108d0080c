title: حنيذ
aliases: [حنيذ لحم, حنيد, حنيذ تهامي, Haneeth]
about: لحم تهامة الذي يُكمر في التنور على أغصان المرخ، ويُلف في البيوت بورق الموز.
course: main
labels: [classic, eid, guests]
serves: 6
minutes: {prep: 25, cook: 230, wait: 240}
equipment: [فرن]
picture: roast brown
steps:
- do: نشق اللحم شقوقًا عميقة وندعكه بالثوم والبهارات والملح والزيت، ونتركه في الثلاجة 4 ساعات.
  add: [lamb-shoulder 2.2 kg (قطع كبيرة), garlic 6 (مهروس), hawaij 2 tbsp, salt 1 tbsp, vegetable-oil 2 tbsp]
  wait: 240
  skill: [marinate]
- do: نلف كل قطعة بورق الموز ثم بطبقتين من ورق الألمنيوم، ونطوي الأطراف بإحكام حتى لا يتسرب البخار.
  add: [banana-leaf 3 or baking-paper, foil 6]
- do: نرص اللفائف في صينية ونطهوها في فرن مسخّن مسبقًا على 160 درجة 200 دقيقة دون فتح.
  timer: 200
  skill: [sealed-roast]
  cue: ينسحب العظم نظيفًا من اللحم.
- do: نفتح اللفائف بحذر ونجمع عصارتها في قدر. نضيف إليها الأرز المغسول والماء والهيل والملح، ونطهوه مغطى على نار هادئة 20 دقيقة.
  add: [basmati-rice 600 g, water 800 ml, cardamom 5, salt 1.5 tsp]
  timer: 20
  skill: [absorb-rice]
  cue: يتشرب الأرز السائل.
- do: نحمّر اللحم على 240 درجة 10 دقائق ونقدمه فوق الأرز.
  timer: 10
  skill: [broil]
  cue: يتحمر الدهن ويقرمش.
