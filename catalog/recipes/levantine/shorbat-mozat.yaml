title: شوربة الخضار بالموزات
aliases: [شوربة موزات, Lamb Shank Vegetable Soup]
about: شوربة شامية يُبنى مرقها على موزات الغنم، وتكفي وجبة في ليالي البرد.
course: soup
serves: 6
minutes: {prep: 20, cook: 125}
picture: soup orange
steps:
- do: نغلي الموزات في الماء وننزع الرغوة، ثم نضيف البصل والقرفة والغار ونغطي القدر ونطهو على نار هادئة 95 دقيقة.
  add: [lamb-shank 800 g, water 2.5 l, onion 1, cinnamon-stick 1, bay-leaf 2]
  timer: 95
  skill: [simmer, skim]
  cue: ينفصل عن العظم.
- do: نصفي السائل ونعيد إليه اللحم مقطعًا.
  skill: [drain]
- do: نضيف الجزر والبطاطس والكوسا والطماطم مكعبات مع البازلاء والملح، ونطهو 25 دقيقة.
  add: [carrot 2, potato 2, zucchini 2, tomato 2, green-pea 100 g, salt 2.5 tsp]
  timer: 25
  skill: [chop, simmer]
  cue: تلين الخضار.
- do: ننثر البقدونس والفلفل الأسود.
  add: [parsley 0.25 (مفروم), black-pepper 0.5 tsp]
