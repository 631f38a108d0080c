title: الدجاج الصويري بالبيض
aliases: [طاجين صويري, دجاج مغطى بالبيض, Chicken Souiri]
about: طاجين منسوب إلى الصويرة، يُصب على دجاجه بيض مخفوق بالبقدونس والليمون فيتماسك حوله.
course: main
serves: 4
minutes: {prep: 20, cook: 80}
equipment: [طاجين]
picture: tagine yellow
steps:
- do: نقلّب الدجاج في الطاجين مع البصل والثوم وزيت الزيتون والبهارات والملح على نار متوسطة إلى هادئة 12 دقيقة.
  add: [chicken-pieces 1 kg, onion 1 (مبشور), garlic 3, olive-oil 3 tbsp, ground-ginger 1 tsp, saffron pinch, black-pepper 0.5 tsp, salt 1 tsp]
  timer: 12
  cue: يذبل البصل.
- do: نضيف الماء دافئًا ونطهو تحت الغطاء على نار هادئة 55 دقيقة، ونكشفه في آخرها ليقل المرق.
  add: [water 200 ml]
  timer: 55
  skill: [simmer]
  cue: ينفصل الدجاج عن العظم.
- do: نخفق البيض مع البقدونس والكمون والليمون المخلل وعصير الليمون.
  add: [egg 6, parsley 1 (مفروم), cumin 0.5 tsp, preserved-lemon 0.5 (مفروم), lemon-juice 2 tbsp]
  skill: [whisk]
- do: نصب البيض حول الدجاج، ونغطيه على نار هادئة 13 دقيقة.
  timer: 13
  cue: ينتفخ البيض ويتماسك وسطه.
