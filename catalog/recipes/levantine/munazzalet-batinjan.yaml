title: منزلة الباذنجان
aliases: [منزلة بيتنجان, منزلة أسود, منزلة باذنجان باللحمة, Munazzaleh]
about: طبخة دمشقية من الباذنجان واللحم المفروم تحت شرائح الطماطم.
course: main
serves: 5
minutes: {prep: 20, cook: 65}
equipment: [فرن]
picture: tray-bake red
steps:
- do: نقطّع الباذنجان شرائح سميكة وندهنه بالزيت، ونشويه في فرن مسخَّن إلى 220 درجة 25 دقيقة.
  add: [eggplant 1.2 kg, vegetable-oil 5 tbsp]
  timer: 25
  skill: [roast]
  cue: يحمرّ ويلين.
- do: نحمّر اللحم مع البصل والثوم والبهارات والملح 10 دقائق.
  add: [minced-lamb 400 g, onion 2 (مفروم), garlic 4, seven-spice 1.5 tsp, salt 1 tsp]
  timer: 10
  skill: [brown]
  cue: لا أثر للون الوردي.
- do: نرصّ الباذنجان ثم اللحم ثم شرائح الطماطم، ونصبّ معجون الطماطم مذابًا في الماء مع الملح.
  add: [tomato 4, tomato-paste 2 tbsp, water 1.25 cup, salt 0.75 tsp]
  skill: [layer]
- do: نخبزها على 200 درجة 30 دقيقة.
  timer: 30
  skill: [bake]
  cue: تذبل الطماطم وتتسبك الصلصة.
