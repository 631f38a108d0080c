title: مجدرة بالأرز
aliases: [مجدرة, مدردرة, Mujaddara, Mdardara]
about: عدس وأرز وبصل محمر، وتسمى في لبنان مدردرة حين تبقى حباتها مفلفلة.
course: main
labels: [classic]
serves: 4
minutes: {prep: 15, cook: 60}
picture: rice-bowl brown
steps:
- do: نسلق العدس في الماء مغطى على نار متوسطة 18 دقيقة.
  add: [brown-lentil 250 g, water 1 l]
  timer: 18
  skill: [boil]
  cue: يطرى ويبقى متماسكًا.
- do: نقطّع البصل أجنحة ونقليه في زيت الزيتون على نار متوسطة 20 دقيقة، ثم نرفع نصفه للزينة.
  add: [onion 4, olive-oil 120 ml]
  timer: 20
  skill: [chop, pan-fry]
  cue: يصير بنيًا مقرمش الأطراف.
- do: نضيف إلى العدس الأرز المغسول وبقية البصل بزيته والكمون والملح، ونطهو مغطى على نار هادئة 20 دقيقة.
  add: [rice 180 g, cumin 1.5 tsp, salt 1.5 tsp]
  timer: 20
  skill: [absorb-rice]
  cue: يجف الماء وينضج الأرز.
- do: نسكبها وننثر البصل المحمر فوقها.
