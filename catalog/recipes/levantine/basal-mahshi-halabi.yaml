title: بصل محشي بدبس الرمان
aliases: [محشي بصل حلبي, Aleppo Stuffed Onions]
about: طبقات بصل تلتف وحدها حول الحشوة، وتُطبخ حتى تتكرمل بدبس الرمان.
course: main
serves: 5
minutes: {prep: 45, cook: 85}
picture: stuffed brown oval
steps:
- do: نشق كل بصلة إلى قلبها من جهة واحدة، ونسلقها في الماء 12 دقيقة ثم نفصل طبقاتها.
  add: [onion 6 (كبير), water]
  timer: 12
  skill: [boil]
  cue: تتفتح الطبقات.
- do: نخلط الأرز المغسول باللحم والبهارات والملح.
  add: [short-grain-rice 170 g, minced-lamb 350 g, seven-spice 2 tsp, salt 1.25 tsp]
- do: نحشو كل طبقة ونلفها، ونرصّها في قدر واسع مدهون بزيت الزيتون.
  add: [olive-oil 2 tbsp]
  skill: [stuff]
- do: نضيف الماء ودبس الرمان والسكر والملح، ونطهوها مغطاة على نار هادئة 55 دقيقة.
  add: [water 2.5 cup, pomegranate-molasses 4 tbsp, sugar 1 tsp, salt 0.5 tsp]
  timer: 55
  skill: [simmer]
  cue: ينضج الأرز ولا أثر للون الوردي.
- do: نكشف القدر ونتابع 15 دقيقة.
  timer: 15
  skill: [reduce]
  cue: تثخن الصلصة ويسمرّ البصل.
