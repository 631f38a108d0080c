title: طايب وهاري
aliases: [حمص مسلوق بالكمون المغربي, Tayb o Hari]
about: حمص ساخن في قرطاس من ورق، واسمه نداء بائعه بأنه ناضج يتفتت.
course: side
serves: 5
minutes: {prep: 5, cook: 90, wait: 600}
picture: beans yellow
steps:
- do: ننقع الحمص مع بيكربونات الصوديوم في ماء وفير 10 ساعات ثم نشطفه.
  add: [chickpea 400 g, baking-soda 0.5 tsp, water]
  wait: 600
  skill: [soak]
- do: نغليه في الماء، ثم نطهوه مغطى على نار هادئة 90 دقيقة.
  add: [water 2 l]
  timer: 90
  skill: [simmer]
  cue: تُهرس الحبة بسهولة.
- do: نصفيه ونرشه ساخنًا بالملح والكمون والشطة.
  add: [salt 1.25 tsp, cumin 2 tsp, chili-powder 0.25 tsp]
