title: رقبة محشية
aliases: [رقاب محشية, Stuffed Lamb Neck]
about: رقبة خروف تُحشى وتُسلق طويلًا ثم تُحمَّر، وهي من أطباق إكرام الضيف في فلسطين والأردن.
course: main
labels: [guests]
serves: 5
minutes: {prep: 50, cook: 200}
equipment: [فرن, إبرة]
picture: roast brown
steps:
- do: نشق الرقبة طوليًا وننزع عظمها بسكين رفيعة دون أن نثقب اللحم، ونحتفظ بالعظم.
  add: [lamb-neck 1.8 kg (كاملة)]
  skill: [debone]
- do: نخلط الأرز المغسول باللحم والصنوبر والسمن والبهارات والملح.
  add: [short-grain-rice 200 g, minced-lamb 200 g, pine-nut 30 g optional, ghee 1 tbsp or olive-oil, seven-spice 2 tsp, salt 1 tsp]
- do: نخيط الرقبة كيسًا ونحشوها حشوًا رخوًا ونغلقها.
  add: [twine]
  skill: [stuff-whole]
- do: نحمّرها في الزيت 10 دقائق.
  add: [vegetable-oil 2 tbsp]
  timer: 10
  skill: [sear]
  cue: تتحمر من كل جهة.
- do: نضيف العظم والماء والبصل والهيل والملح، ونطهوها مغطاة على نار هادئة 165 دقيقة.
  add: [water 2 l, onion 1 (أنصاف), cardamom 6, salt 2 tsp]
  timer: 165
  skill: [braise]
  cue: تطرى تمامًا ولا أثر للون الوردي في الحشوة.
- do: نحمّرها في فرن مسخَّن إلى 220 درجة 15 دقيقة، ثم ننزع الخيط ونقطّعها.
  timer: 15
  skill: [roast]
  cue: يتقرمش سطحها.
