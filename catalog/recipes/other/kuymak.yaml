title: كويماك
aliases: [مهلاما, مقلاة الجبن التركية, Kuymak]
about: فطور طرابزون، دقيق ذرة وزبدة وجبن يمتد خيوطًا.
course: breakfast
serves: 3
minutes: {prep: 5, cook: 13}
picture: porridge yellow
steps:
- do: نقلّب دقيق الذرة في الزبدة على نار متوسطة 4 دقائق.
  add: [cornmeal 50 g, butter 60 g]
  timer: 4
  skill: [toast]
  cue: يغمق لونه قليلًا.
- do: نضيف الماء الساخن والملح تدريجيًا ونحرّك 5 دقائق.
  add: [water 300 ml, salt 0.25 tsp]
  timer: 5
  cue: يثخن وينعم.
- do: نضيف الجبن ونتركه على نار هادئة 4 دقائق، ونقدّمه فورًا.
  add: [kashkaval 200 g (مبشور)]
  timer: 4
  skill: [melt]
  cue: يذوب وتطفو الزبدة.
