title: فخذة بالحشوة
aliases: [فخذ خروف مع الأرز بالحشوة, فخدة العيد, Fakhdeh with Hashweh]
about: طبق عيد الأضحى في لبنان، فخذ يُطهى ببطء ويُرفع على أرز باللحم والقرفة.
course: main
labels: [guests]
serves: 8
minutes: {prep: 30, cook: 230, wait: 480}
equipment: [فرن]
picture: roast brown
steps:
- do: نشق الفخذ شقوقًا ندس فيها الثوم، وندهنه بالزيت والبهارات والملح، ونتركه في الثلاجة 8 ساعات.
  add: [lamb-leg 2.5 kg, garlic 8, olive-oil 3 tbsp, seven-spice 1.5 tbsp, salt 1 tbsp]
  wait: 480
  skill: [marinate]
- do: نضعه في صينية مع البصل والغار والماء، ونغطيه بورق الألمنيوم ونخبزه في فرن مسخَّن إلى 165 درجة 200 دقيقة.
  add: [onion 2 (أرباع), bay-leaf 3, water 1.25 l, foil]
  timer: 200
  skill: [braise]
  cue: ينفصل عن العظم.
- do: نحمّر اللحم في السمن مع القرفة والملح 8 دقائق.
  group: للأرز
  add: [minced-lamb 300 g, ghee 2 tbsp or olive-oil, cinnamon 1.5 tsp, salt 1 tsp]
  timer: 8
  skill: [brown]
  cue: لا أثر للون الوردي.
- do: نصفي سائل الصينية وننزع دهنه، ونضيف إلى اللحم المفروم الأرز المغسول ومثل حجمه ونصف من السائل ونكمله بالماء إن نقص، ونطهوه مغطى على نار هادئة 20 دقيقة، ونترك الفخذ مكشوفًا في الفرن ليتحمر.
  add: [rice 650 g]
  timer: 20
  skill: [absorb-rice]
  cue: يجف السائل.
- do: نضع الفخذ فوق الأرز وننثر اللوز والفستق.
  add: [almond 60 g optional (محمص), pistachio 40 g optional]
