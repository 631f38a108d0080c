title: فقوس محشي
aliases: [محشي فقوس, محشي عجور, Stuffed Faqqous]
about: محشي أول الصيف في بيت ساحور المشهورة بفقوسها.
course: main
serves: 5
minutes: {prep: 60, cook: 55}
equipment: [حفارة كوسا]
picture: stuffed green
steps:
- do: نقطع أطراف القثاء ونحفره برفق.
  add: [armenian-cucumber 1.5 kg (قصير)]
  skill: [core]
- do: نخلط الأرز المغسول باللحم وزيت الزيتون والبهارات والملح، ونحشوه إلى ثلاثة أرباعه.
  add: [short-grain-rice 220 g, minced-lamb 300 g, olive-oil 2 tbsp, allspice 1 tsp, nutmeg 0.25 tsp, salt 1.25 tsp]
  skill: [stuff]
- do: نرصّه في قدر مع الطماطم والماء والملح، ونطهوه مغطى على نار هادئة 50 دقيقة.
  add: [tomato 6 (مبشورة), water 3 cup, salt 1 tsp]
  timer: 50
  skill: [simmer]
  cue: ينضج الأرز ولا أثر للون الوردي.
- do: نضيف الثوم والنعناع المجفف ونغليه 4 دقائق.
  add: [garlic 4 (مهروس), dried-mint 2 tsp]
  timer: 4
  cue: تفوح الرائحة.
