title: يخني كشميري
aliases: [لحم بالزبادي الكشميري, Kashmiri Yakhni]
about: لحم في مرق زبادي أبيض بالشمر والنعناع الجاف، لا تدخله شطة ولا كركم.
course: main
serves: 4
minutes: {prep: 15, cook: 100}
picture: stew white
steps:
- do: نغلي اللحم في الماء ونزيل رغوته، ثم نضيف البهارات والملح ونغطي على نار هادئة 70 دقيقة.
  add: [bone-in-lamb 900 g, water 1 l, fennel-seed 1 tbsp (مطحونة), ground-ginger 1.5 tsp, black-cardamom 2, cardamom 5, cinnamon-stick 1, salt 1.75 tsp]
  timer: 70
  skill: [skim, simmer]
  cue: يطرى اللحم ويبقى نصف المرق.
- do: نخفق الزبادي ونطبخه في قدر أخرى على نار متوسطة 12 دقيقة دون توقف عن التحريك.
  add: [yogurt 600 g (كامل الدسم)]
  timer: 12
  skill: [cook-yogurt]
  cue: يغلي ويثخن دون أن يتكتل.
- do: نضيف اللحم ومرقه المصفى والسمن، ونطهو دون غطاء 15 دقيقة، ثم نفرك فوقه النعناع المجفف.
  add: [ghee 2 tbsp or vegetable-oil, dried-mint 1 tsp]
  timer: 15
  skill: [simmer]
  cue: يصير المرق كريميًا خفيفًا.
