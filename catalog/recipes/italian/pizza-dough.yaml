title: عجينة البيتزا الإيطالية
aliases: [عجينة بيتزا, عجينة البيتزا النابولية, Italian Pizza Dough]
about: عجينة بخميرة قليلة تبيت في الثلاجة فتكسب طعمًا وتسهل على الفرد.
course: bread
labels: [classic]
serves: 4
minutes: {prep: 25, wait: 1260}
picture: buns cream ball
steps:
- do: نذيب الخميرة في الماء البارد، ونخلط معه الدقيق حتى يبتل كله، ونغطيه 30 دقيقة.
  add: [yeast 0.5 tsp, water 390 ml, bread-flour 600 g]
  wait: 30
- do: نضيف الملح وزيت الزيتون، ونعجن حتى تمط العجينة دون أن تتمزق، ونتركها 30 دقيقة.
  add: [salt 2.5 tsp, olive-oil 1 tbsp]
  wait: 30
  skill: [knead]
- do: نقسمها كرة مشدودة لكل شخص، ونضعها في علبة مغلقة في الثلاجة 18 ساعة.
  wait: 1080
  skill: [proof]
- do: نخرجها ساعتين قبل الفرد والخبز.
  wait: 120
  cue: تتضاعف وتظهر فيها فقاعات.
