title: شوربة مغربي مطروحية
aliases: [شوربة سيوية بالنعناع, Matrouh Lamb and Mint Soup]
about: شوربة حمراء بالضأن والنعناع، يسميها أهل مطروح وسيوة المغربي.
course: soup
serves: 5
minutes: {prep: 15, cook: 75}
picture: soup red
steps:
- do: نشوّح اللحم والبصل في زيت الزيتون 8 دقائق.
  add: [lamb 300 g (مكعبات صغيرة), onion 1 (مفروم), olive-oil 3 tbsp]
  timer: 8
  skill: [saute]
  cue: يتحمر اللحم.
- do: نضيف معجون الطماطم والكركم والشطة والملح والماء، ونتركها مغطاة على نار هادئة 50 دقيقة.
  add: [tomato-paste 3 tbsp, turmeric 0.5 tsp, chili-powder 0.5 tsp, salt 1.75 tsp, water 1.7 l]
  timer: 50
  skill: [simmer]
  cue: يلين اللحم.
- do: نضيف لسان العصفور والبقدونس ونغليها 12 دقيقة.
  add: [orzo 0.5 cup or short-grain-rice, parsley 0.5 (مفروم)]
  timer: 12
  cue: تلين الحبات.
- do: نفرك فوقها النعناع ونعصر الليمون.
  add: [dried-mint 1 tbsp, lemon 1]
