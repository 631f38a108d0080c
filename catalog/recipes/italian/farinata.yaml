title: فاريناتا الحمص
aliases: [فطيرة دقيق الحمص, تشيتشينا, Farinata]
about: فطيرة رقيقة من جنوة تُخبز في صوانٍ نحاسية، ولا قمح فيها.
course: side
serves: 4
minutes: {prep: 10, cook: 25, wait: 240}
equipment: [فرن, صينية 36 سم]
picture: flatbread yellow
steps:
- do: نخفق دقيق الحمص مع الماء تدريجيًا، ونغطيه في الثلاجة 4 ساعات.
  add: [chickpea-flour 200 g, water 600 ml]
  wait: 240
  skill: [mix-batter]
- do: نزيل الرغوة ونضيف الملح وإكليل الجبل. نصب زيت الزيتون في الصينية ثم الخليط ونحركه قليلًا.
  add: [salt 1 tsp, fresh-rosemary 1, olive-oil 70 ml]
- do: نخبزها في فرن ساخن على 250 درجة 25 دقيقة، ونرش الفلفل ونقطعها ساخنة.
  add: [black-pepper 0.5 tsp]
  timer: 25
  skill: [bake]
  cue: يتحمر الوجه ويتماسك الوسط.
