title: محشي باذنجان حلبي
aliases: [باذنجان محشي حلبي, بيتنجان محشي, Aleppo Stuffed Eggplant]
about: باذنجان صغير يُطبخ على طريقة حلب في مرق حامض بدبس الرمان ودبس الفليفلة.
course: main
labels: [classic]
serves: 6
minutes: {prep: 60, cook: 70}
equipment: [حفارة كوسا]
picture: stuffed purple
steps:
- do: ندحرج الباذنجان تحت الكف ليلين، ثم نحفره ونغسله.
  add: [baby-eggplant 1.8 kg]
  skill: [core]
- do: نخلط الأرز المغسول باللحم ومعجون الفلفل والبهارات والملح.
  add: [short-grain-rice 300 g, minced-lamb 400 g (بدهنه), pepper-paste 1 tbsp, seven-spice 2 tsp, salt 1.5 tsp]
- do: نحشوه حشوًا رخوًا، ونرصّه في قدر ونثقّله بصحن.
  skill: [stuff]
- do: نضيف الماء ومعجون الطماطم ودبس الرمان والملح، ونطهوه مغطى على نار هادئة 55 دقيقة.
  add: [water 1.25 l, tomato-paste 3 tbsp, pomegranate-molasses 3 tbsp, salt 1.5 tsp]
  timer: 55
  skill: [simmer]
  cue: ينضج الأرز ولا أثر للون الوردي.
- do: نضيف الثوم وعصير الليمون والنعناع المجفف، ونغليه 5 دقائق.
  add: [garlic 6 (مهروس), lemon-juice 3 tbsp, dried-mint 2 tsp]
  timer: 5
  cue: يتركز المرق.
